import { View } from 'react-native';
import { Badge } from '@kit/Badge';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { height, radius, themed } from '@kit/theme';
import { isLowStock } from '../../../utils/stock.js';
import { useWords } from '../../i18n/useWords';
import { Photo } from './Photo';
import { Price } from './Price';

/** @typedef {{ product: import('../../../utils/types.js').Product }} Props */

const useStyles = themed((colors) => ({
  thumbnail: {
    width: height.field,
    height: height.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.neutralGround,
  },
}));

/** @param {Props} props */
function Stock({ product }) {
  const { t, format } = useWords();
  const stock = format.whole(product.stock);
  if (product.stock === 0) return <Badge tone="error" label={t('products.outOfStock')} />;
  if (isLowStock(product)) return <Badge tone="attention" label={t('products.lowStockOf', { stock })} />;
  return (
    <Text size="small" color="muted">
      {t('products.stock', { stock })}
    </Text>
  );
}

/** A product's thumbnail, name, price and stock. @param {Props} props */
export function ProductSummary({ product }) {
  const { t } = useWords();
  const styles = useStyles();
  const [photo] = product.images;
  return (
    <Row gap="md">
      {photo ? (
        <Photo uri={photo.thumbnailUrl} style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon name="package" size={24} color="muted" />
        </View>
      )}
      <Stack grow gap="xs">
        <Text typed color={product.active ? 'ink' : 'muted'}>
          {product.name}
        </Text>
        <Row spread wrap>
          <Price product={product} />
          <Row wrap>
            {!product.active && <Badge tone="neutral" label={t('products.inactive')} />}
            <Stock product={product} />
          </Row>
        </Row>
      </Stack>
    </Row>
  );
}
