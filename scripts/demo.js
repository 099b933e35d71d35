// Serves a small grocery on a throw-away database, and orders from it and writes to it as the customer channel would.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { sqliteFileIn } from '../server/db/database.js';
import { seedChat } from './demo/chat.js';
import { seedDemo } from './demo/seed.js';

const ORDER_EVERY_SECONDS = 30;
const MESSAGE_EVERY_SECONDS = 75;
const READ_EVERY_SECONDS = 3;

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
const sqliteFile = sqliteFileIn(dataDir);
const { email, password, courier, token, storeId, placeOrder } = await seedDemo(url, sqliteFile);
const { writeNext, readReplies } = await seedChat({ url, token, storeId, sqliteFile });
setInterval(placeOrder, ORDER_EVERY_SECONDS * 1000);
setInterval(writeNext, MESSAGE_EVERY_SECONDS * 1000);
setInterval(readReplies, READ_EVERY_SECONDS * 1000);

console.log(`
The demo shop is open at ${url}

  Email     ${email}
  Password  ${password}

Its courier signs in from another browser, or a private window:

  Email     ${courier.email}
  Password  ${courier.password}

An online order comes every ${ORDER_EVERY_SECONDS} seconds, and a message every ${MESSAGE_EVERY_SECONDS}. Customers read your replies.
Ctrl-C stops the demo and removes its data.`);
