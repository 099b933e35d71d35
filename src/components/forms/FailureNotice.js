import { Notice } from '@kit/Notice';
import { failureText } from '../../i18n/failures';
import { useWords } from '../../i18n/useWords';

/**
 * Why the last attempt failed. It sits above the button that made it.
 * @param {{ failure: import('../../../utils/failure.js').Failure | undefined }} props
 */
export function FailureNotice({ failure }) {
  const words = useWords();
  return failure ? <Notice text={failureText(words, failure)} /> : null;
}
