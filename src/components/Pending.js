import { EmptyState, Loading } from '@kit/EmptyState';
import { failureText } from '../i18n/failures';
import { useWords } from '../i18n/useWords';

/**
 * Stands in for what has not loaded: a spinner, or the reason and a way to try again.
 * @param {{ failure: import('../../utils/failure.js').Failure | undefined, onRetry: () => void }} props
 */
export function Pending({ failure, onRetry }) {
  const words = useWords();
  const { t } = words;
  if (!failure) return <Loading label={t('common.loading')} />;
  const offline = failure.code === 'offline';
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-triangle'}
      tone={offline ? 'neutral' : 'error'}
      title={t('list.failed')}
      hint={offline ? t('list.notKept') : failureText(words, failure)}
      action={{ label: t('common.retry'), kind: 'secondary', onPress: onRetry }}
    />
  );
}
