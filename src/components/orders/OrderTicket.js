import { StyleSheet } from 'react-native';
import { Divider } from '@kit/Card';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { ProductPicture } from '../products/ProductPicture';
import { OrderTotals } from './OrderTotals';

/** @import { Order, OrderItem, Product } from '../../../utils/types.js' */

const styles = StyleSheet.create({
  qty: { minWidth: 36 },
  // In large text the amount drops to a line of its own, rather than squeeze the name.
  what: { flexGrow: 1, flexBasis: '70%' },
});

/** @param {{ item: OrderItem, product: Product | undefined }} props */
function Line({ item, product }) {
  const { t, format } = useWords();
  return (
    <>
      <Row spread wrap>
        <Row style={styles.what}>
          <Text strong flex="fixed" style={styles.qty}>
            {t('order.times', { qty: format.whole(item.qty) })}
          </Text>
          <ProductPicture product={{ ...product, name: item.nameSnapshot }} size={38} />
          <Stack grow>
            <Text size="row" typed>
              {item.nameSnapshot}
            </Text>
            <Row wrap>
              <Text size="caption" color="muted">
                {format.money(item.unitPrice)}
              </Text>
              {item.lineDiscount > 0 && (
                <Text size="caption" color="primary">
                  {t('order.discount', { amount: format.amount(-item.lineDiscount) })}
                </Text>
              )}
            </Row>
          </Stack>
        </Row>
        <Text size="row">{format.amount(item.lineTotal)}</Text>
      </Row>
      <Divider />
    </>
  );
}

/**
 * The order as a till receipt: its column of amounts adds up to the total.
 * @param {{ order: Order, products: Map<string, Product> }} props The products give the thumbnails.
 */
export function OrderTicket({ order, products }) {
  return (
    <Stack gap="sm">
      {order.items.map((item, index) => (
        <Line key={index} item={item} product={products.get(item.productId)} />
      ))}
      <OrderTotals figures={order} paymentMethod={order.paymentMethod} />
    </Stack>
  );
}
