// Serves a small grocery on a throw-away database, and orders from it as the customer channel would.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { sqliteFileIn } from '../server/db/database.js';
import { seedDemo } from './demo/seed.js';

const ORDER_EVERY_SECONDS = 30;

const dataDir = mkdtempSync(join(tmpdir(), 'store-owner-demo-'));
// The server is a process of its own, as it is for a real channel. It never gets a real store's settings.
const server = spawn(process.execPath, [join(import.meta.dirname, '../server/main.js')], {
  env: {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: '',
    FCM_CREDENTIALS: '',
    RATE_LIMIT: '',
    MAX_STORES: '',
  },
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.once('close', (code) => process.exit(code ?? 1));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => server.kill());
process.once('exit', () => {
  server.kill();
  rmSync(dataDir, { recursive: true, force: true });
});

const [greeting] = await once(createInterface(server.stdout), 'line');
const url = greeting.split(' ').at(-1);
const { email, password, courier, placeOrder } = await seedDemo(url, sqliteFileIn(dataDir));
setInterval(placeOrder, ORDER_EVERY_SECONDS * 1000);

console.log(`
The demo shop is open at ${url}

  Email     ${email}
  Password  ${password}

Its courier signs in from another browser, or a private window:

  Email     ${courier.email}
  Password  ${courier.password}

An online order comes every ${ORDER_EVERY_SECONDS} seconds. Ctrl-C stops the demo and removes its data.`);
