import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from '@kit/fields/Field';
import { Stack } from '@kit/Stack';
import { radius } from '@kit/theme';
import { useWords } from '../../i18n/useWords';
import { PointRow } from './PointRow';
import { ShopMap } from './ShopMap';
import { useFocus } from './useFocus';

/** @import { Pin } from '../../../utils/types.js' */

const styles = StyleSheet.create({ map: { height: 280, borderRadius: radius.card } });

/** @param {Pin | null | undefined} pin */
const keyOf = (pin) => pin && `${pin.lat} ${pin.lng}`;

/**
 * A form's field for the store's pin: tapped, dragged or typed.
 * @param {object} props
 * @param {import('../../state/views/useMapSetting').MapSetting} props.setting
 * @param {Pin | null} props.value
 * @param {(pin: Pin | null) => void} props.onChange
 * @param {string} [props.error]
 * @param {Pin | null} [props.around] The map goes there whenever it changes.
 */
export function PinField({ setting, value, onChange, error, around }) {
  const { t } = useWords();
  const { focus, goTo } = useFocus([value ?? around ?? []].flat());
  const [followed, setFollowed] = useState(keyOf(around));
  if (around && keyOf(around) !== followed) {
    setFollowed(keyOf(around));
    goTo(around);
  }

  /** @param {Pin} pin */
  function placeTyped(pin) {
    onChange(pin);
    goTo(pin);
  }

  return (
    <Stack gap="xs">
      <ShopMap
        setting={setting}
        label={t('map.label')}
        withoutStore
        drawing={{ kind: 'pin', points: value ? [value] : [], names: [t('map.pin')] }}
        {...focus}
        onTap={(pin) => onChange(pin)}
        onDrag={(_index, pin) => onChange(pin)}
        style={styles.map}
      />
      <PointRow
        setting={setting}
        name={t('map.pin')}
        point={value}
        hint={t('map.tapForPin')}
        uses={[{ label: t('map.placePin'), onPlace: placeTyped }]}
        removal={{ label: t('map.removePin'), onPress: () => onChange(null) }}
        onTown={goTo}
      />
      <FieldError error={error} />
    </Stack>
  );
}
