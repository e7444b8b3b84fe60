import { EventEmitter } from 'node:events';
import type { ServerResponse } from 'node:http';
import { minutesToMilliseconds } from 'date-fns';
import { ApiError } from '../../http/api-error.js';
import type { ServerEvent } from './events.schemas.js';

const DEFAULT_LIMITS = {
  maxStreamCount: 10_000,
  /** A client with more unsent bytes than this has stopped reading. */
  maxBufferedBytes: 256 * 1024,
  heartbeatIntervalMs: 25_000,
  /** The token is checked at connection only, so a revoked session's stream must end in time. */
  maxStreamAgeMs: minutesToMilliseconds(15),
};

const BROADCAST_TOPIC = 'broadcast';
const HEARTBEAT_FRAME = ': heartbeat\n\n';

const STREAM_HEADERS = {
  'Content-Type': 'text/event-stream',
  // These stop the compression middleware and nginx from buffering events.
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
};

function formatFrame(event: ServerEvent): string {
  return `event: ${event.type}\ndata: ${JSON.stringify(event)}\n\n`;
}

/** The open event streams of this instance. A topic is a tile key or a user id. */
export class EventHub {
  private readonly emitter = new EventEmitter<Record<string, [frame: string]>>().setMaxListeners(0);
  private readonly streams = new Set<ServerResponse>();
  private isClosed = false;

  constructor(private readonly limits = DEFAULT_LIMITS) {}

  openStream(response: ServerResponse, topics: string[]): void {
    // The client may have left while its token was being checked.
    if (response.closed) return;
    this.assertCapacity();

    const writeFrame = (frame: string): void => {
      if (response.writableLength > this.limits.maxBufferedBytes) response.destroy();
      else if (!response.writableEnded) response.write(frame);
    };
    const uniqueTopics = new Set([BROADCAST_TOPIC, ...topics]);
    for (const topic of uniqueTopics) this.emitter.on(topic, writeFrame);
    const heartbeatTimer = setInterval(
      writeFrame,
      this.limits.heartbeatIntervalMs,
      HEARTBEAT_FRAME,
    );
    const maxAgeTimer = setTimeout(() => response.end(), this.limits.maxStreamAgeMs);
    this.streams.add(response);

    response.on('close', () => {
      for (const topic of uniqueTopics) this.emitter.off(topic, writeFrame);
      clearInterval(heartbeatTimer);
      clearTimeout(maxAgeTimer);
      this.streams.delete(response);
    });
    response.writeHead(200, STREAM_HEADERS);
    writeFrame(formatFrame({ type: 'ready' }));
  }

  publishEvent(topic: string, event: ServerEvent): void {
    this.emitter.emit(topic, formatFrame(event));
  }

  broadcastEvent(event: ServerEvent): void {
    this.publishEvent(BROADCAST_TOPIC, event);
  }

  /** Ends every stream and refuses new ones. */
  close(): void {
    this.isClosed = true;
    for (const response of this.streams) response.end();
  }

  private assertCapacity(): void {
    const { maxStreamCount } = this.limits;
    if (!this.isClosed && this.streams.size < maxStreamCount) return;
    throw new ApiError(
      'service_unavailable',
      `The instance is stopping or has reached maxStreamCount=${maxStreamCount}`,
      { retryAfterSeconds: 5 },
    );
  }
}
