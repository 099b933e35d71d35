import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, IconButton } from '@kit/Button';
import { FullDialog } from '@kit/overlays/FullDialog';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { column, space } from '@kit/theme';
import { formatPin } from '../../../utils/places/typedPlace.js';
import { isBlank } from '../../../utils/text.js';
import { isolate } from '../../i18n';
import { useWords } from '../../i18n/useWords';
import { PlaceSearch, usePlaceSearch } from './PlaceSearch';
import { ShopMap } from './ShopMap';
import { useFocus } from './useFocus';

/** @import { Area, Pin } from '../../../utils/types.js' */

const styles = StyleSheet.create({
  top: { flexGrow: 0 },
  search: { ...column, padding: space.md },
  // Above a keyboard, the towns that were found take its room.
  map: { flex: 1 },
});

/**
 * A whole screen for placing a pin: by a tap or a drag, or from a town, coordinates or a pasted link.
 * @param {object} props
 * @param {import('../../state/views/useMapSetting').MapSetting} props.setting
 * @param {Pin | null} props.pin
 * @param {Area[]} [props.areas]
 * @param {Pin | null} [props.around] Where it opens while there is no pin. Otherwise that is the store.
 * @param {(pin: Pin | null) => void} props.onDone Null where the pin was removed.
 * @param {() => void} props.onClose
 */
export function PinDialog({ setting, pin: given, areas = [], around, onDone, onClose }) {
  const { t } = useWords();
  const [pin, setPin] = useState(given);
  const { focus, goTo } = useFocus([given ?? around ?? []].flat());
  const search = usePlaceSearch(setting);

  /** @param {Pin | null} placed */
  function placeByHand(placed) {
    setPin(placed);
    search.setText('');
  }

  /** Text that gave no pin must not pass for one. */
  const finish = () => (isBlank(search.text) || search.reading.value ? onDone(pin) : search.check());

  return (
    <FullDialog
      title={t('map.placePin')}
      closeLabel={t('common.close')}
      onClose={onClose}
      footer={
        <>
          <Row>
            <Stack grow>
              <Text size="small" color={pin ? 'ink' : 'muted'}>
                {pin ? isolate(formatPin(pin)) : t('map.tapForPin')}
              </Text>
            </Stack>
            <IconButton
              icon="trash-2"
              label={t('map.removePin')}
              disabled={!pin}
              onPress={() => placeByHand(null)}
            />
          </Row>
          <Button label={t('common.done')} onPress={finish} />
        </>
      }
    >
      <ScrollView
        style={styles.top}
        contentContainerStyle={styles.search}
        keyboardShouldPersistTaps="handled"
      >
        <PlaceSearch
          search={search}
          onTown={goTo}
          onSubmit={search.check}
          onPin={(typed) => {
            setPin(typed);
            goTo(typed);
          }}
        />
      </ScrollView>
      <ShopMap
        setting={setting}
        label={t('map.label')}
        areas={areas.filter(({ active }) => active)}
        drawing={{ kind: 'pin', points: pin ? [pin] : [], names: [t('map.pin')] }}
        {...focus}
        onTap={placeByHand}
        onDrag={(_index, dragged) => placeByHand(dragged)}
        style={styles.map}
      />
    </FullDialog>
  );
}
