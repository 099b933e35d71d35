import { useState } from 'react';

/** @import { Failure } from '../../utils/failure.js' */

/**
 * For an action that has no form: which one is under way, and why the last one failed.
 * @template Action
 */
export function useAttempt() {
  const [last, setLast] = useState(
    /** @type {{ action?: Action, running?: boolean, failure?: Failure }} */ ({}),
  );
  return {
    ...last,
    forget: () => setLast({}),

    /** @param {Action} action @param {() => Promise<Failure | undefined>} work */
    async run(action, work) {
      setLast({ action, running: true });
      const failure = await work();
      setLast({ action, failure });
      return failure;
    },
  };
}
