import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDirection } from '@kit/Direction';
import { FieldError } from '@kit/fields/Field';
import { Row, Stack } from '@kit/Stack';
import { TextField } from '@kit/fields/TextField';
import { textUnit } from '@kit/textUnit';
import { space } from '@kit/theme';
import { Toggle } from '@kit/fields/Toggle';
import { drawingFault, drawnOutline } from '../../../utils/forms/areaForm.js';
import { hiddenBy } from '../../../utils/places/overlaps.js';
import { useWords } from '../../i18n/useWords';
import { AmountField } from '../forms/fields';

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start', rowGap: space.sm },
  tight: { paddingEnd: 0 },
});

/**
 * An area's name, terms and switch.
 * @param {object} props
 * @param {import('./useAreaForm').AreaForm} props.form
 * @param {import('../../../utils/types.js').Area[]} props.earlier The areas that are tried before it.
 */
export function AreaFields({ form, earlier }) {
  const { t } = useWords();
  const { fontScale } = useWindowDimensions();
  const ltr = useDirection() === 'ltr';
  const drawn = useDeferredValue(form.values);
  const hidden = useMemo(
    () => (drawingFault(drawn) ? undefined : hiddenBy(drawnOutline(drawn), earlier)),
    [drawn, earlier],
  );

  /** The three share a line where they fit. @param {number} width */
  const sized = (width) => ({ flexGrow: 1, flexShrink: 1, flexBasis: textUnit(width * fontScale) });

  /** @param {'deliveryFee' | 'minOrder'} name */
  const amount = (name) => (
    <Stack grow>
      <AmountField
        label={t(`areas.amounts.${name}`)}
        placeholder="0"
        {...form.field(name, { isAmount: true })}
        {...(ltr && { style: styles.tight })}
      />
    </Stack>
  );

  function hint() {
    if (!form.values.active) return t('areas.inactiveHint');
    if (!hidden) return t('areas.activeHint');
    return t(hidden.wholly ? 'areas.hidden' : 'areas.overlapped', { name: hidden.by.name });
  }

  return (
    <>
      <Row wrap style={styles.fields}>
        <Stack style={sized(116)}>
          <TextField label={t('areas.name')} {...form.field('name')} />
        </Stack>
        <Row style={[styles.fields, sized(ltr ? 204 : 280)]}>
          {amount('deliveryFee')}
          {amount('minOrder')}
        </Row>
      </Row>
      <Toggle
        label={t('areas.active')}
        hint={hint()}
        value={form.values.active}
        onChange={(on) => form.set('active', on)}
      />
      <FieldError error={form.errorAt('active')} />
    </>
  );
}
