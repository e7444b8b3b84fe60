/** `undetermined` can still be asked; `denied` changes only in the system's settings. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** What a tapped notification refers to. */
export interface PushTarget {
  notificationId: string;
  pinId: string;
}

export interface PushMessage extends PushTarget {
  title: string;
  body: string;
}

export interface PushService {
  /** Starts delivery while the app is closed. `token` names this installation on the server. */
  register(token: string): Promise<void>;
  /** Stops delivery and removes the notifications that are still on display. */
  unregister(): Promise<void>;
  /** Calls `handler` once per tap, also for the tap that started the app. Returns the unsubscriber. */
  onOpen(handler: (target: PushTarget) => void): () => void;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  showNotification(message: PushMessage): Promise<void>;
}
