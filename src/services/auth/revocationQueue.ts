import { getFailureCode } from '../api/errors';
import { signOut, unregisterPushToken } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { SecureStorage } from '../device/Storage';

/** The tokens of a session that has ended on this phone and is still valid on the server. */
interface Revocation {
  sessionToken: string;
  pushToken: string | null;
}

const QUEUE_KEY = 'session.revocations';
/** Keeps the value under the 2,048 bytes that some keychains accept. */
const MAX_QUEUE_LENGTH = 10;

function readQueue(storage: SecureStorage): Revocation[] {
  return JSON.parse(storage.getItem(QUEUE_KEY) ?? '[]') as Revocation[];
}

function writeQueue(storage: SecureStorage, queue: Revocation[]): void {
  storage.setItem(QUEUE_KEY, JSON.stringify(queue));
}

/** Resolves to true when the server no longer accepts `sessionToken`. */
async function sendRevocation(
  client: Client,
  { sessionToken, pushToken }: Revocation,
): Promise<boolean> {
  const request = { client, auth: sessionToken };
  try {
    if (pushToken) await unregisterPushToken({ ...request, body: { token: pushToken } });
    await signOut(request);
    return true;
  } catch (error) {
    return getFailureCode(error) === 'unauthenticated';
  }
}

export function enqueueRevocation(storage: SecureStorage, revocation: Revocation): void {
  writeQueue(storage, [...readQueue(storage), revocation].slice(-MAX_QUEUE_LENGTH));
}

/** Never rejects: a revocation that fails stays queued for the next call. */
export async function sendQueuedRevocations(client: Client, storage: SecureStorage): Promise<void> {
  for (const revocation of readQueue(storage)) {
    if (!(await sendRevocation(client, revocation))) continue;
    // Read again, because a sign-out may have added an entry during the request.
    const remaining = readQueue(storage).filter(
      ({ sessionToken }) => sessionToken !== revocation.sessionToken,
    );
    writeQueue(storage, remaining);
  }
}
