import { lazyMap } from '@kit/map/lazyMap';
import { useWords } from '../../i18n/useWords';

const LazyMap = lazyMap(() => import('./LoadedShopMap'));

/**
 * The map, with the store and its areas on it. Give it a size with `style`.
 * @param {import('./LoadedShopMap').ShopMapProps & { style?: import('react-native').ViewProps['style'] }} props
 */
export function ShopMap(props) {
  const { t } = useWords();
  return <LazyMap unavailable={t('map.unavailable')} {...props} />;
}
