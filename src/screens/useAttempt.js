import { useCallback, useState } from 'react';

/** @import { Failure } from '../../utils/failure.js' */

/**
 * Which action is under way, or why the last one failed.
 * @template Action
 * @typedef {{ action?: Action, running?: boolean, failure?: Failure }} Attempt
 */

/**
 * For the actions of a list's rows, by the row's id. Its functions never change, so rows that are idle are not redrawn.
 * @template Action
 */
export function useAttempts() {
  const [attempts, setAttempts] = useState(/** @type {Partial<Record<string, Attempt<Action>>>} */ ({}));
  const forget = useCallback(
    (/** @type {string} */ id) => setAttempts((all) => ({ ...all, [id]: undefined })),
    [],
  );

  const run = useCallback(
    /** @param {string} id @param {Action} action @param {() => Promise<Failure | undefined>} work */
    async (id, action, work) => {
      setAttempts((all) => ({ ...all, [id]: { action, running: true } }));
      const failure = await work();
      setAttempts((all) => ({ ...all, [id]: failure && { action, failure } }));
      return failure;
    },
    [],
  );
  return { attempts, run, forget };
}

/**
 * For the actions of a screen that have no form.
 * @template Action
 */
export function useAttempt() {
  const { attempts, run, forget } = /** @type {typeof useAttempts<Action>} */ (useAttempts)();
  return {
    ...attempts.screen,
    forget: () => forget('screen'),
    /** @param {Action} action @param {() => Promise<Failure | undefined>} work */
    run: (action, work) => run('screen', action, work),
  };
}
