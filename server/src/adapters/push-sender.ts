import type { Database } from '../db/database.js';
import { publishUserEvents } from '../modules/events/events.repository.js';

export interface PushMessage {
  notificationId: string;
  userId: string;
  /** The user's registered push tokens, for a sender that talks to APNs or FCM. */
  tokens: string[];
  pinId: string;
  title: string;
  body: string;
}

export interface PushSender {
  send(messages: PushMessage[]): Promise<void>;
}

/** Delivers to the users' open event streams; the app then shows a local notification. */
export function createEventStreamPushSender(database: Database): PushSender {
  return {
    send: (messages) =>
      publishUserEvents(
        database,
        messages.map(({ userId, notificationId, pinId, title, body }) => ({
          userId,
          notification: { notificationId, pinId, title, body },
        })),
      ),
  };
}
