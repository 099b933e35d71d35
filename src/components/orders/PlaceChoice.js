import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@kit/Button';
import { Chip, Chips } from '@kit/fields/Chips';
import { MenuRow } from '@kit/list/ListRow';
import { Text } from '@kit/Text';
import { space } from '@kit/theme';
import { areaAt } from '../../../utils/places/areas.js';
import { useWords } from '../../i18n/useWords';
import { PinDialog } from '../places/PinDialog';
import { PinPreview } from '../places/PinPreview';

/** @import { Place } from '../../../utils/forms/destination.js' */

const styles = StyleSheet.create({
  map: { height: 112 },
  move: { position: 'absolute', top: space.xs, end: space.xs },
  caption: { paddingHorizontal: space.md },
});

/**
 * A delivery's pin, or its area where the customer names only a district. It goes in a flush card.
 * @param {object} props
 * @param {Parameters<typeof PinPreview>[0]['setting']} props.setting
 * @param {import('../../../utils/types.js').Area[]} props.areas
 * @param {Place} props.place
 * @param {(place: Place) => void} props.onChange
 */
export function PlaceChoice({ setting, areas, place: { pin, areaId }, onChange }) {
  const { t, format } = useWords();
  const [pinning, setPinning] = useState(false);
  const served = areas.filter(({ active }) => active);
  const pinned = pin && areaAt(served, pin);
  const area = pinned ?? served.find(({ id }) => id === areaId);
  return (
    <>
      {pin ? (
        <View style={styles.map}>
          <PinPreview setting={setting} pin={pin} />
          <View style={styles.move}>
            <Button kind="plain" small icon="move" label={t('place.move')} onPress={() => setPinning(true)} />
          </View>
        </View>
      ) : (
        <MenuRow icon="map-pin" label={t('place.pin')} value="" onPress={() => setPinning(true)} />
      )}
      {served.length > 0 && !pinned && (
        <View>
          <Text size="caption" color="muted" style={styles.caption}>
            {t('place.orArea')}
          </Text>
          <Chips ground="group">
            {served.map(({ id, name }) => (
              <Chip
                key={id}
                tone="mint"
                label={name}
                on={id === areaId}
                onPress={() => onChange(id === areaId ? {} : { areaId: id })}
              />
            ))}
          </Chips>
        </View>
      )}
      {area && (
        <MenuRow
          icon="truck"
          label={t('order.deliveryIn', { area: area.name })}
          value={format.money(area.deliveryFee)}
        />
      )}
      {pinning && (
        <PinDialog
          setting={setting}
          pin={pin ?? null}
          areas={served}
          onClose={() => setPinning(false)}
          onDone={(placed) => {
            setPinning(false);
            onChange(placed ? { pin: placed } : { areaId });
          }}
        />
      )}
    </>
  );
}
