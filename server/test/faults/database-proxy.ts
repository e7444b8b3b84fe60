import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy in front of the test database, which can cut its own connections. */
export async function startDatabaseProxy({ settings }) {
  const target = new URL(settings.DATABASE_URL);
  const clientSockets = new Set();
  let isDown = false;
  let trigger = { text: '', remainingCount: 0 };

  const tcpServer = createServer({ noDelay: true }, (client) => {
    if (isDown) return client.destroy();
    const upstream = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    clientSockets.add(client);
    client.on('error', () => client.destroy());
    upstream.on('error', () => client.destroy());
    client.on('close', () => {
      clientSockets.delete(client);
      upstream.end().resume();
    });
    upstream.pipe(client);
    client.on('data', (chunk) => {
      upstream.write(chunk);
      if (trigger.remainingCount > 0 && chunk.includes(trigger.text)) {
        trigger.remainingCount -= 1;
        client.destroy();
      }
    });
  });
  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void tcpServer.close());

  const proxyUrl = new URL(target);
  proxyUrl.host = `127.0.0.1:${tcpServer.address().port}`;
  const cutConnections = () => clientSockets.forEach((socket) => socket.destroy());
  return {
    url: proxyUrl.href,
    cutConnections,
    /** The next `count` statements that contain `text` reach PostgreSQL, but lose their reply. */
    cutAfterStatement(text, count) {
      trigger = { text, remainingCount: count };
      return trigger;
    },
    startOutage() {
      isDown = true;
      cutConnections();
    },
    endOutage() {
      isDown = false;
    },
  };
}
