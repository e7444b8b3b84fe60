import { createParser } from 'eventsource-parser';
import type { ServerEvent } from '../api/generated';
import type { StreamTransport } from './StreamTransport';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** The server sends heartbeats, so a longer silence is a dead connection. */
const IDLE_TIMEOUT_MS = 60_000;

interface EventStreamOptions {
  transport: StreamTransport;
  url: string;
  token: string | undefined;
  onEvent: (event: ServerEvent) => void;
}

async function readStream(
  { transport, url, token, onEvent }: EventStreamOptions,
  controller: AbortController,
): Promise<void> {
  const startIdleTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();
  try {
    const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await transport(url, { headers, signal: controller.signal });
    if (!response.ok || !response.body) return;
    const parser = createParser({
      onEvent: ({ data }) => onEvent(JSON.parse(data) as ServerEvent),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(idleTimer);
      idleTimer = startIdleTimer();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Keeps the stream open, reconnecting with backoff. Returns the function that closes it. */
export function connectEventStream(options: EventStreamOptions): () => void {
  let controller: AbortController;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function handleEvent(event: ServerEvent): void {
    failureCount = 0;
    options.onEvent(event);
  }

  function scheduleReconnect(): void {
    if (isClosed) return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** failureCount++);
    // The jitter spreads out the clients of a restarted server.
    retryTimer = setTimeout(openStream, delayMs * (0.5 + Math.random() / 2));
  }

  function openStream(): void {
    controller = new AbortController();
    readStream({ ...options, onEvent: handleEvent }, controller).then(
      scheduleReconnect,
      scheduleReconnect,
    );
  }

  openStream();
  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    controller.abort();
  };
}
