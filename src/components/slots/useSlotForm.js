import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { readSlot, slotValues, troubleWith, typedSpan } from '../../../utils/forms/slotForm.js';
import { spanOf } from '../../../utils/hours/slots.js';
import { dayOf } from '../../../utils/time.js';
import { useForm } from '../forms/useForm';
import { useServerClock } from '../useServerClock';

/** @import { SlotValues } from '../../../utils/forms/slotForm.js' */
/** @import { Slot } from '../../../utils/types.js' */

const TYPING_PAUSE_MS = 600;

/**
 * The choice of a slot. Until the owner makes one, it follows `slot`.
 * @param {import('../../../utils/hours/opening.js').Timetable} store
 * @param {Slot | null} slot
 * @param {{ booked: boolean }} options A booked slot stands, though its time has come or the hours have changed.
 */
export function useSlotForm(store, slot, { booked }) {
  const now = useServerClock();
  const given = { ...slotValues(slot, store, now), chosen: false };
  const shown = (/** @type {typeof given} */ values) => (values.chosen ? values : given);
  const spanIn = (/** @type {SlotValues} */ values) => typedSpan(values, store, now);
  const isKept = (/** @type {SlotValues} */ values) =>
    slot ? isEqual(spanIn(values), spanOf(slot)) : values.asap;

  const form = useForm(given, (values) =>
    booked && isKept(shown(values)) ? { value: slot } : readSlot(shown(values), store, now),
  );
  const values = shown(form.values);
  const { start, end } = spanIn(values);
  const span = start === undefined || end === undefined ? undefined : { start, end };
  const kept = isKept(values);
  const isEmpty = !values.asap && values.slotStart === '' && !values.slotEnd;
  const trouble = span && !(booked && kept) ? troubleWith(span, store, now) : undefined;
  // Midnight may have passed since the day was chosen, or the slot be yesterday's.
  const day = values.day < dayOf(now) ? dayOf(now) : values.day;

  const [keystrokes, setKeystrokes] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setKeystrokes(0), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [keystrokes]);

  const change = (/** @type {(values: SlotValues) => SlotValues} */ next) =>
    form.update((current) => ({ ...next({ ...shown(current), day }), chosen: true }));

  return {
    ...form,
    store,
    now,
    booked: booked && slot ? spanOf(slot) : undefined,
    values: { ...values, day },
    end,
    span,
    trouble,
    kept,
    dirty: !kept && !isEmpty,
    canSave: !isEmpty && !trouble,
    /** A slot that cannot be booked has its own notice, which says more. */
    failure: trouble && form.failure?.code === 'invalid' ? undefined : form.failure,
    change,
    /** "19:00" passes through "1", which is not yet a mistake. */
    typing: keystrokes > 0,
    /** @type {typeof change} */
    type(next) {
      setKeystrokes(keystrokes + 1);
      change(next);
    },
  };
}

/** @typedef {ReturnType<typeof useSlotForm>} SlotForm */
