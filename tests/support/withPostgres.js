// node tests/support/withPostgres.js COMMAND… runs the command with TEST_DATABASE_URL set to a throw-away cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startCluster } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Usage: node tests/support/withPostgres.js COMMAND…');
  process.exit(2);
}

const cluster = await startCluster();
try {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: cluster.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'close');
  process.exitCode = code ?? 1;
} finally {
  await cluster.stop();
}
