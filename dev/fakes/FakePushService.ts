import { createStore } from 'zustand';
import type {
  PushMessage,
  PushPermission,
  PushService,
  PushTarget,
} from '../../src/services/push/PushService';

interface FakePushState {
  permission: PushPermission;
  token: string | null;
  /** What the phone would have displayed, oldest first. */
  messages: PushMessage[];
}

/** Records notifications in memory, and lets the control panel and tests tap them. */
export class FakePushService implements PushService {
  readonly state = createStore<FakePushState>(() => ({
    permission: 'undetermined',
    token: null,
    messages: [],
  }));

  private handler: ((target: PushTarget) => void) | undefined;

  /** `launchTarget` is the notification whose tap started the app. */
  constructor(private launchTarget?: PushTarget) {}

  register(token: string): Promise<void> {
    return Promise.resolve(this.state.setState({ token }));
  }

  unregister(): Promise<void> {
    return Promise.resolve(this.state.setState({ token: null, messages: [] }));
  }

  onOpen(handler: (target: PushTarget) => void): () => void {
    const { launchTarget } = this;
    this.launchTarget = undefined;
    this.handler = handler;
    if (launchTarget) handler(launchTarget);
    return () => {
      this.handler = undefined;
    };
  }

  getPermission(): Promise<PushPermission> {
    return Promise.resolve(this.state.getState().permission);
  }

  requestPermission(): Promise<PushPermission> {
    if (this.state.getState().permission === 'undetermined')
      this.state.setState({ permission: 'granted' });
    return this.getPermission();
  }

  showNotification(message: PushMessage): Promise<void> {
    const { permission, messages } = this.state.getState();
    if (permission === 'granted') this.state.setState({ messages: [...messages, message] });
    return Promise.resolve();
  }

  /** Taps a notification. Before the app has subscribed, this acts as a cold start. */
  openNotification(target: PushTarget): void {
    if (this.handler) this.handler(target);
    else this.launchTarget = target;
  }
}
