import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from '@kit/Card';
import { FieldError } from '@kit/fields/Field';
import { Row, Stack } from '@kit/Stack';
import { Stepper } from '@kit/fields/Stepper';
import { Text } from '@kit/Text';
import { lineTotal } from '../../../utils/forms/basket.js';
import { parseWhole } from '../../../utils/numbers.js';
import { effectivePrice } from '../../../utils/pricing.js';
import { useWords } from '../../i18n/useWords';
import { ProductPicture } from '../products/ProductPicture';
import { usePriceClock } from '../products/usePriceClock';

/** @import { Product } from '../../../utils/types.js' */

/**
 * @typedef {object} LineProps
 * @property {Product} product
 * @property {string | undefined} qty As typed; undefined while the product is not in the basket.
 * @property {string | undefined} error
 * @property {(product: Product, step: 1 | -1) => void} onStep
 * @property {(product: Product, qty: string) => void} onType
 */

/** A longer name gets a line of its own, since what tells two products apart is often at its end. */
const NAME_BESIDE_STEPPER = 24;

const styles = StyleSheet.create({
  // In large text the stepper drops to a line of its own, rather than squeeze the name.
  what: { flexGrow: 1, flexBasis: 120 },
  wide: { flexBasis: '100%' },
  figures: { marginStart: 'auto' },
  total: { minWidth: 52, alignItems: 'flex-end' },
});

/** A line of the basket. @param {LineProps} props */
function Line({ product, qty = '', error, onStep, onType }) {
  const { t, format } = useWords();
  const now = usePriceClock(product.discounts);
  const { name, stock } = product;
  const count = parseWhole(qty).value ?? 0;
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Row style={[styles.what, name.length > NAME_BESIDE_STEPPER && styles.wide]}>
          <ProductPicture product={product} size={36} />
          <Stack grow>
            <Text size="row" typed>
              {name}
            </Text>
            <Text size="caption" color="muted">
              {format.money(effectivePrice(product, now))}
            </Text>
            {count > stock && (
              <Text size="caption" strong color="working">
                {t('sale.left', { stock: format.whole(stock) })}
              </Text>
            )}
          </Stack>
        </Row>
        <Row wrap style={styles.figures}>
          <Stepper
            labels={{
              count: t('sale.quantity', { name }),
              less: t('sale.less', { name }),
              more: t('sale.more', { name }),
            }}
            value={qty}
            isLast={count <= 1}
            invalid={error !== undefined}
            onChange={(text) => onType(product, text)}
            onStep={(step) => onStep(product, step)}
          />
          <Stack style={styles.total}>
            <Text size="row">{format.amount(lineTotal({ product, qty }, now))}</Text>
          </Stack>
        </Row>
      </Row>
      <FieldError error={error} />
      <Divider />
    </Stack>
  );
}

export const SaleRow = memo(Line);
