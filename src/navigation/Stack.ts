import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from './routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** For forms. A native modal would cover the app's dialogs and toasts on iOS, so it is a card. */
export const FORM_OPTIONS = { animation: 'slide_from_bottom' } as const;
