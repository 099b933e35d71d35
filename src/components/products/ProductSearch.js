import { StyleSheet, View } from 'react-native';
import { SearchField } from '@kit/fields/SearchField';
import { space } from '@kit/theme';
import { LIMITS } from '../../../utils/limits.js';
import { useWords } from '../../i18n/useWords';

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingTop: space.sm } });

/** @param {{ value: string, onChange: (text: string) => void }} props */
export function ProductSearch(props) {
  const { t } = useWords();
  return (
    <View style={styles.search}>
      <SearchField
        label={t('products.search')}
        clearLabel={t('common.clearSearch')}
        maxLength={LIMITS.name}
        {...props}
      />
    </View>
  );
}

/**
 * What a list of products says when it has no row.
 * @param {import('../../i18n/useWords').Words} words
 * @param {{ filtered: boolean, online: boolean, onClear: () => void, onAdd: () => void }} list
 * @returns {import('@kit/EmptyState').EmptyStateProps}
 */
export const noProducts = ({ t }, { filtered, online, onClear, onAdd }) =>
  filtered
    ? {
        icon: 'search',
        tone: 'neutral',
        title: t('products.noMatch'),
        hint: t('products.noMatchHint'),
        action: { label: t('products.showAll'), kind: 'secondary', onPress: onClear },
      }
    : {
        icon: 'package',
        title: t('products.empty'),
        hint: t('products.emptyHint'),
        action: { label: t('products.add'), icon: 'plus', disabled: !online, onPress: onAdd },
      };
