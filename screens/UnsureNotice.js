import { Notice } from '@kit/Notice';
import { useWords } from '../src/i18n/useWords';
import { useAppSelector } from '../src/state/hooks';

/** Names the write whose fate is unknown. The way in has no bands above its header to do so. */
export function UnsureNotice() {
  const { t } = useWords();
  const unsure = useAppSelector(({ writes }) =>
    Object.values(writes).find(({ outcome }) => outcome === 'unsure'),
  );
  return unsure ? <Notice tone="progress" text={`${t('outcome.unsure')} ${unsure.about}`} /> : null;
}
