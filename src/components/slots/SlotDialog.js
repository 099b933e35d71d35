import { Button } from '@kit/Button';
import { FullDialog } from '@kit/overlays/FullDialog';
import { Page } from '@kit/frame/Page';
import { useWords } from '../../i18n/useWords';
import { SlotPicker } from './SlotPicker';
import { SlotVerdict } from './SlotVerdict';
import { useSlotForm } from './useSlotForm';

/** @import { Slot } from '../../../utils/types.js' */

/**
 * Chooses the slot of an order that is not saved yet. Null is as soon as possible.
 * @param {object} props
 * @param {import('../../../utils/hours/opening.js').Timetable} props.store
 * @param {Slot | null} props.slot
 * @param {(slot: Slot | null) => void} props.onDone
 * @param {() => void} props.onClose
 */
export function SlotDialog({ store, slot, onDone, onClose }) {
  const { t } = useWords();
  const form = useSlotForm(store, slot, { booked: false });
  return (
    <FullDialog
      title={t('slots.title')}
      closeLabel={t('common.close')}
      onClose={onClose}
      form={form}
      footer={
        <>
          <SlotVerdict form={form} />
          <Button
            label={t('slots.choose')}
            disabled={!form.canSave}
            onPress={() => form.submit(async (chosen) => onDone(chosen))}
          />
        </>
      }
    >
      <Page>
        <SlotPicker form={form} />
      </Page>
    </FullDialog>
  );
}
