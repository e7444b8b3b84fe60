import { createStore } from 'zustand';
import type { Point } from '../../src/models/geo';
import type { SystemService } from '../../src/services/device/SystemService';

interface SystemCall {
  method: keyof SystemService;
  argument: string;
}

/** Records what the app hands to the operating system. */
export class FakeSystemService implements SystemService {
  readonly calls = createStore<SystemCall[]>(() => []);
  appearance = 'system';

  shareLink = ({ url }: { url: string }): Promise<void> => this.recordCall('shareLink', url);
  shareJsonFile = (_fileName: string, content: string): Promise<void> =>
    this.recordCall('shareJsonFile', content);
  openSettings = (): Promise<void> => this.recordCall('openSettings', '');
  openUrl = (url: string): Promise<void> => this.recordCall('openUrl', url);
  openDirections = ({ lat, lng }: Point): Promise<void> =>
    this.recordCall('openDirections', `${lat},${lng}`);

  setAppearance(appearance: string): void {
    this.appearance = appearance;
  }

  private recordCall(method: SystemCall['method'], argument: string): Promise<void> {
    this.calls.setState((calls) => [...calls, { method, argument }], true);
    return Promise.resolve();
  }
}
