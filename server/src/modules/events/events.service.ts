import type { Context } from '../../context.js';
import { DatabaseListener } from '../../db/listener.js';
import {
  PIN_CHANNEL,
  RESET_CHANNEL,
  USER_CHANNEL,
  type PinChange,
  type UserEvent,
} from './events.repository.js';

/** Applies the writes of every instance to the caches and event streams of this one. */
export async function startEventListener(context: Context): Promise<DatabaseListener> {
  const { settings, logger, eventHub, mapCaches } = context;
  const caches = Object.values(mapCaches);

  function clearCaches(): void {
    for (const cache of caches) cache.clear();
  }

  function resetCachesAndClients(): void {
    clearCaches();
    eventHub.broadcastEvent({ type: 'reset' });
  }

  function applyPinChange(payload: string): void {
    const change = JSON.parse(payload) as PinChange;
    for (const cache of caches) cache.applyChange(change);
  }

  function forwardUserEvent(payload: string): void {
    const { userId, notification } = JSON.parse(payload) as UserEvent;
    eventHub.publishEvent(userId, { type: 'notification', ...notification });
  }

  const listener = new DatabaseListener({
    connectionString: settings.DATABASE_URL,
    logger,
    handlersByChannel: {
      [PIN_CHANNEL]: applyPinChange,
      [USER_CHANNEL]: forwardUserEvent,
      [RESET_CHANNEL]: resetCachesAndClients,
    },
    onConnect: resetCachesAndClients,
    onDisconnect: clearCaches,
  });
  await listener.connect();
  return listener;
}
