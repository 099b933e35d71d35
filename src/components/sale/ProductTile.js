import { memo } from 'react';
import { Row } from '@kit/Stack';
import { Text } from '@kit/Text';
import { Tile } from '@kit/Tile';
import { effectivePrice } from '../../../utils/pricing.js';
import { isLowStock } from '../../../utils/stock.js';
import { useWords } from '../../i18n/useWords';
import { ProductPicture } from '../products/ProductPicture';
import { usePriceClock } from '../products/usePriceClock';

/** @param {Pick<import('./SaleRow').LineProps, 'product' | 'qty' | 'onStep'>} props */
function Product({ product, qty, onStep }) {
  const { t, format } = useWords();
  const price = effectivePrice(product, usePriceClock(product.discounts));
  const reduced = price < product.price;
  const runsOut = isLowStock(product) || Number(qty ?? 1) > product.stock;
  return (
    <Tile picture={<ProductPicture product={product} />} count={qty} onPress={() => onStep(product, 1)}>
      <Text size="small" strong typed numberOfLines={2}>
        {product.name}
      </Text>
      <Row spread wrap gap="xs">
        <Text size="caption" strong={reduced} color={reduced ? 'primary' : 'muted'}>
          {format.amount(price)}
        </Text>
        {runsOut && (
          <Text size="caption" strong color="working">
            {t('sale.left', { stock: format.whole(product.stock) })}
          </Text>
        )}
      </Row>
    </Tile>
  );
}

export const ProductTile = memo(Product);
