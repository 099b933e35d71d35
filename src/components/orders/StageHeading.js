import { memo } from 'react';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { StageBand } from './StageBand';
import { STATUS_TONES } from './StatusBadge';

/** @param {{ stage: import('../../../utils/orders/queue.js').Stage, count: number }} props */
function Heading({ stage, count }) {
  const { t } = useWords();
  const tone = stage === 'later' ? 'neutral' : STATUS_TONES[stage];
  return (
    <StageBand tone={tone} role="heading" aria-level={2} accessible>
      <Text size="caption" strong color={tone}>
        {t(`queue.stages.${stage}`)}
      </Text>
      <Text size="caption" color={tone}>
        {count}
      </Text>
    </StageBand>
  );
}

export const StageHeading = memo(Heading);
