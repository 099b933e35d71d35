import { memo } from 'react';
import { ListRow } from '@kit/ListRow';
import { FieldError } from '@kit/Field';
import { Row, Stack } from '@kit/Stack';
import { Stepper } from '@kit/Stepper';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { basketTotal } from '../../../utils/forms/saleForm.js';
import { parseWhole } from '../../../utils/numbers.js';
import { useWords } from '../../i18n/useWords';
import { ProductSummary } from '../products/ProductSummary';
import { usePriceClock } from '../products/usePriceClock';

/** @import { Product } from '../../../utils/types.js' */

/**
 * @typedef {object} Props
 * @property {Product} product
 * @property {string | undefined} qty As typed; undefined while the product is not in the basket.
 * @property {string | undefined} error
 * @property {(product: Product, step: 1 | -1) => void} onStep
 * @property {(product: Product, qty: string) => void} onType
 */

/**
 * A tap adds one. Once in the basket, the row shows its quantity and what that comes to.
 * @param {Props} props
 */
function Sale({ product, qty, error, onStep, onType }) {
  const { t, format } = useWords();
  const now = usePriceClock(product.discounts);
  const { name } = product;
  return (
    <ListRow>
      <Stack gap="sm">
        <Tap counts disabled={!product.active} onPress={() => onStep(product, 1)}>
          <ProductSummary product={product} />
        </Tap>
        {qty !== undefined && (
          <Row spread wrap>
            <Stepper
              labels={{
                count: t('sale.quantity', { name }),
                less: t('sale.less', { name }),
                more: t('sale.more', { name }),
              }}
              value={qty}
              isLast={(parseWhole(qty).value ?? 0) <= 1}
              invalid={error !== undefined}
              onChange={(text) => onType(product, text)}
              onStep={(step) => onStep(product, step)}
            />
            <Text strong>{format.money(basketTotal([{ product, qty }], now))}</Text>
          </Row>
        )}
        <FieldError error={error} />
      </Stack>
    </ListRow>
  );
}

export const SaleRow = memo(Sale);
