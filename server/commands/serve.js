import { startServer } from '../server.js';
import { readSettings } from '../settings.js';

export async function serve() {
  const { url, close } = await startServer(readSettings(process.env));

  // A terminal and npm both pass on one Ctrl-C, so a repeat is no reason to hurry.
  /** @type {Promise<void> | undefined} */
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= close()));

  console.log(`Store Owner Management is running at ${url}`);
}
