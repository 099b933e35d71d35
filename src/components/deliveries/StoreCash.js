import { Badge } from '@kit/Badge';
import { Card } from '@kit/Card';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { CallButton } from './ReachButtons';

/** One of a courier's stores, and what they hold for it. @param {{ store: import('../../../utils/types.js').CourierStore }} props */
export function StoreCash({ store: { name, phone, active, cashHeld } }) {
  const { t, format } = useWords();
  return (
    <Card>
      <Row>
        <Stack grow>
          <Row wrap>
            <Text size="row" strong typed>
              {name}
            </Text>
            <Badge
              tone={active ? 'success' : 'neutral'}
              label={t(active ? 'round.active' : 'round.inactive')}
            />
          </Row>
          {cashHeld > 0 ? (
            <Row wrap>
              <Text size="amount" strong>
                {format.money(cashHeld)}
              </Text>
              <Text size="caption" color="muted">
                {t('round.toHandIn')}
              </Text>
            </Row>
          ) : (
            <Text size="small" color="muted">
              {t('round.noCash')}
            </Text>
          )}
        </Stack>
        <CallButton name={name} phone={phone} />
      </Row>
      {!active && (
        <Text size="caption" color="muted">
          {t('round.inactiveHint')}
        </Text>
      )}
    </Card>
  );
}
