import pg from 'pg';
import type { Logger } from 'pino';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 10_000;
const TIMEOUT_MS = 5000;

interface ListenerOptions {
  connectionString: string;
  logger: Logger;
  handlersByChannel: Record<string, (payload: string) => void>;
  /** Called on each connection. Notifications sent before it are lost. */
  onConnect(): void;
  /** Called when the connection is lost, and after each failed attempt. */
  onDisconnect(): void;
}

/** Holds one `LISTEN` connection, and replaces it whenever it fails. */
export class DatabaseListener {
  private client: pg.Client | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly options: ListenerOptions) {}

  /** Resolves after the first attempt. A failed attempt is retried in the background. */
  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.options.connectionString,
      application_name: 'quanh-listener',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', (notification) => this.dispatchNotification(notification));
    try {
      await client.connect();
      for (const channel of Object.keys(this.options.handlersByChannel)) {
        await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      }
    } catch (error) {
      return this.handleFailure(client, error);
    }
    if (client !== this.client) return;
    // A connection that a firewall dropped reports no error until something is sent on it.
    this.timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.handleFailure(client, error));
    }, PING_INTERVAL_MS);
    this.options.onConnect();
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.timer);
    await client?.end();
  }

  private dispatchNotification({ channel, payload = '' }: pg.Notification): void {
    try {
      this.options.handlersByChannel[channel]?.(payload);
    } catch (error) {
      this.options.logger.error({ err: error, channel }, 'Notification handler failed');
    }
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    // One failure raises several errors, and a stopped listener must not reconnect.
    if (client !== this.client) return;
    this.options.logger.warn({ err: error }, 'LISTEN connection failed');
    void this.stop();
    this.options.onDisconnect();
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
