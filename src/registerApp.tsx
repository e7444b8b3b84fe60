import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import type { AppServices } from './services/AppServices';

export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
