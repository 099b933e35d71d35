// Starts the API on the local network, beside Expo's dev server, and tells the app where the API is.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { ROOT } from './shell.js';

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((link) => link?.family === 'IPv4' && !link.internal)?.address;

if (!lanAddress && !process.env.API_URL) {
  console.error('This computer is on no network that a phone could join. Connect it, or set API_URL.');
  process.exit(1);
}

const apiUrl = process.env.API_URL ?? `http://${lanAddress}:${process.env.PORT ?? 4000}`;
console.log(`The app will use ${apiUrl}. If the phone cannot reach that address, set API_URL.`);

const children = [
  spawn(process.execPath, ['server/main.js'], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { HOST: '0.0.0.0', ...process.env },
  }),
  spawn(process.execPath, ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)], {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, API_URL: apiUrl, EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' },
  }),
];

const stopBoth = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
