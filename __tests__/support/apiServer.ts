import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';

/** Stays below the ephemeral ports, which an outgoing connection can take before the server starts. */
async function findFreePort() {
  const port = randomInt(10_000, 32_768);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return findFreePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}

/** Starts the server's dev entry on a temporary database, which it drops when stopped. */
export async function startApiServer() {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts', '--temporary'], {
    cwd: 'server',
    env: { ...process.env, PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    child.once('exit', (exitCode) => reject(new Error(`The API exited with exitCode=${exitCode}`)));
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('Quanh API')) resolve(line);
      else if (line.startsWith('{')) console.error(line);
    });
  });
  return {
    url: `http://localhost:${port}`,
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
