import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '@kit/Card';
import { FieldError } from '@kit/fields/Field';
import { MenuRow } from '@kit/list/ListRow';
import { Notice } from '@kit/Notice';
import { Stack } from '@kit/Stack';
import { TextField } from '@kit/fields/TextField';
import { space } from '@kit/theme';
import {
  locationIn,
  placeOf,
  placeSetAside,
  withLocation,
  withPastedLocation,
} from '../../../utils/forms/destination.js';
import { slotIn } from '../../../utils/pairs.js';
import { slotText } from '../../i18n/slots';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';
import { PlaceChoice } from '../orders/PlaceChoice';
import { MeantPlace } from '../places/MeantPlace';
import { SlotDialog } from '../slots/SlotDialog';

/** @import { Area, Store } from '../../../utils/types.js' */
/** @import { SaleForm } from './CustomerField' */

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.md, paddingBottom: space.sm } });

/** It also takes a location, as WhatsApp shares one. @param {{ form: SaleForm }} props */
function AddressField({ form }) {
  const { t } = useWords();
  const field = form.field('address');
  const location = locationIn(field.value);
  const setAside = placeSetAside(form.values);

  /** @param {string} text */
  const takeLocation = (text) => form.update((sale) => withPastedLocation(sale, text));
  /** Coordinates being typed are not whole until the field is left. @param {string} text */
  const isPaste = (text) => Math.abs(text.length - field.value.length) > 1;

  return (
    <>
      <TextField
        label={t('sale.address')}
        placeholder={t('sale.addressHint')}
        multiline
        {...field}
        onChange={(text) => (isPaste(text) ? takeLocation(text) : field.onChange(text))}
        onBlur={() => (location?.value ? takeLocation(field.value) : field.onBlur())}
      />
      {location?.code === 'short_link' && <Notice tone="note" text={t('field.short_link')} />}
      {location && (
        <MeantPlace
          reading={location}
          onAccept={(pin) => form.update((sale) => withLocation(sale, location.text, pin))}
        />
      )}
      {setAside && (
        <Notice
          tone="note"
          text={t('place.setAside')}
          action={{ label: t('place.keep'), onPress: () => form.set('place', setAside) }}
        />
      )}
    </>
  );
}

/**
 * Where and when a delivery goes.
 * @param {object} props
 * @param {SaleForm} props.form
 * @param {Store} props.store
 * @param {Area[]} props.areas
 * @param {Parameters<typeof PlaceChoice>[0]['setting']} props.setting
 */
export function DestinationCard({ form, store, areas, setting }) {
  const words = useWords();
  const [scheduling, setScheduling] = useState(false);
  const slot = slotIn(form.values);
  const error = form.errorAt('slotStart') ?? (form.errorAt('areaId') && words.t('place.areaGone'));
  return (
    <>
      <AddressField form={form} />
      <Card flush>
        <PlaceChoice
          setting={setting}
          areas={areas}
          place={placeOf(form.values, areas)}
          onChange={(place) => form.set('place', place)}
        />
        <Divider />
        <MenuRow
          icon="clock"
          label={words.t('order.slot')}
          value={slotText(words, slot, serverNow())}
          onPress={() => setScheduling(true)}
        />
        {error && (
          <Stack style={styles.inset}>
            <FieldError error={error} />
          </Stack>
        )}
      </Card>
      {scheduling && (
        <SlotDialog
          store={store}
          slot={slot}
          onClose={() => setScheduling(false)}
          onDone={(chosen) => {
            setScheduling(false);
            form.update((sale) => ({ ...sale, slotStart: null, slotEnd: null, ...chosen }));
          }}
        />
      )}
    </>
  );
}
