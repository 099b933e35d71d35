import { startServerProcess } from '../serverProcess.js';

export default async function startServer() {
  globalThis.server = await startServerProcess();
  process.env.TEST_SERVER = JSON.stringify(globalThis.server);
}
