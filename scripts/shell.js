import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a command in the project's root, and ends this process if it fails. Its output goes to
 * standard error, so that it stays out of what `npm pack --json` prints.
 * @param {string} command
 * @param {Record<string, string>} [env]
 */
export function run(command, env) {
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', 2, 2],
    env: { ...process.env, ...env },
  });
  if (status === 0) return;
  console.error(`This failed: ${command}`);
  process.exit(status ?? 1);
}
