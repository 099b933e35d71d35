import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckBox } from '@kit/fields/CheckBox';
import { useWords } from '../../i18n/useWords';
import { Price } from '../products/Price';

const styles = StyleSheet.create({ price: { maxWidth: '38%' } });

/**
 * @param {{ product: import('../../../utils/types.js').Product, checked: boolean, onToggle: (id: string) => void }} props
 */
function Product({ product, checked, onToggle }) {
  const { t } = useWords();
  return (
    <CheckBox
      ruled
      label={product.name}
      hint={product.active ? undefined : t('products.inactive')}
      checked={checked}
      onToggle={() => onToggle(product.id)}
    >
      <View style={styles.price}>
        <Price product={product} />
      </View>
    </CheckBox>
  );
}

export const ProductCheckRow = memo(Product);
