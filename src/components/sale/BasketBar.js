import { Icon } from '@kit/Icon';
import { Row } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';

/**
 * The counter's running total. A tap opens the basket, and another goes back to the tiles.
 * @param {{ lines: number, total: number, open: boolean, onToggle: () => void }} props
 */
export function BasketBar({ lines, total, open, onToggle }) {
  const { t, format } = useWords();
  return (
    <Tap onPress={onToggle}>
      <Row spread wrap>
        <Row>
          <Icon name={open ? 'grid' : 'shopping-cart'} color="primary" />
          <Text size="row" strong color="primary">
            {open ? t('sale.backToTiles') : t('sale.basket', { lines })}
          </Text>
          <Icon name={open ? 'chevron-down' : 'chevron-up'} size={18} color="primary" />
        </Row>
        <Text strong size="amount" aria-live="polite">
          {format.money(total)}
        </Text>
      </Row>
    </Tap>
  );
}

/** The total of a basket that is always in view. @param {{ total: number }} props */
export function BasketTotal({ total }) {
  const { t, format } = useWords();
  return (
    <Row spread wrap>
      <Text size="title" strong>
        {t('common.total')}
      </Text>
      <Text strong size="display" aria-live="polite">
        {format.money(total)}
      </Text>
    </Row>
  );
}
