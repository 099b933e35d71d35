import { OperatorError } from '../errors.js';

/**
 * Runs a command. What the operator can put right is told in a line; a fault keeps its stack.
 * @param {() => Promise<void>} command
 */
export async function run(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
