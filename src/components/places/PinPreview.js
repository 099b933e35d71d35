import { StyleSheet } from 'react-native';
import { useWords } from '../../i18n/useWords';
import { ShopMap } from './ShopMap';

const styles = StyleSheet.create({ filling: { flex: 1 } });

/**
 * A small still map of a pin and the store. It fills its box, and taps go through to whatever holds it.
 * @param {object} props
 * @param {import('../../state/views/useMapSetting').MapSetting} props.setting
 * @param {import('../../../utils/types.js').Pin} props.pin
 * @param {import('react-native').ViewProps['style']} [props.style] In place of filling its box.
 */
export function PinPreview({ setting, pin: { lat, lng }, style = styles.filling }) {
  const { t } = useWords();
  const pin = { lat, lng };
  return (
    <ShopMap
      still
      setting={setting}
      label={t('map.preview')}
      drawing={{ kind: 'pin', points: [pin], names: [] }}
      show={setting.storePin ? [pin, setting.storePin] : [pin]}
      style={style}
    />
  );
}
