import { getIn, setIn, useFormik } from 'formik';
import isEqual from 'lodash/isEqual';
import { useCallback, useRef, useState } from 'react';
import { fieldErrorsOf } from '../../../utils/failure.js';
import { failureText, fieldErrorText } from '../../i18n/failures';
import { useWords } from '../../i18n/useWords';

/** @import { Failure } from '../../../utils/failure.js' */

/**
 * Refusals that belong to one field, though the server names none.
 * @type {Partial<Record<Failure['code'], string>>}
 */
const BLAMED_FIELD = { email_taken: 'email', stock_changed: 'stock' };

/**
 * A form that checks a field once it is left and then on each change, and shows the server's reason at its field.
 * @template {import('formik').FormikValues} Values
 * @template Request
 * @param {Values} initialValues
 * @param {(values: Values) => import('../../../utils/forms/readForm.js').FormReading<Request>} read
 */
export function useForm(initialValues, read) {
  const words = useWords();
  const formik = useFormik({ initialValues, onSubmit: async (values) => read(values) });
  const { values, setFormikState } = formik;
  const [seen, setSeen] = useState(initialValues);
  const [refusal, setRefusal] = useState(/** @type {Failure | undefined} */ (undefined));
  const [saving, setSaving] = useState(false);
  const busy = useRef(false);
  const inputs = useRef(/** @type {Map<string, { focus(): void } | null>} */ (new Map()));

  const submitted = formik.submitCount > 0;
  const { errors = [] } = read(values);

  /** @param {string} name @param {boolean} [isAmount] */
  function errorAt(name, isAmount) {
    const checked = submitted || getIn(formik.touched, name) === true;

    const error = [...(checked ? errors : []), ...fieldErrorsOf(refusal)].find(({ field }) => field === name);
    if (error) return fieldErrorText(words, error, isAmount);
    return refusal && BLAMED_FIELD[refusal.code] === name ? failureText(words, refusal) : undefined;
  }

  /** Brings the first of these fields into view. @param {(string | undefined)[]} names */
  function focusFirst(names) {
    const [, input] = [...inputs.current].find(([name, mounted]) => mounted && names.includes(name)) ?? [];
    input?.focus();
  }

  /**
   * Gives the request to `save` if the form is right, and otherwise the errors to `onErrors`. Taps are ignored meanwhile.
   * @param {(request: Request) => Promise<Failure | undefined | void>} save
   * @param {(fields: string[]) => void} [onErrors]
   */
  async function submit(save, onErrors) {
    if (busy.current) return;
    busy.current = true;
    setSaving(true);
    setRefusal(undefined);
    try {
      const reading = /** @type {ReturnType<typeof read>} */ (await formik.submitForm());
      const failure = reading.errors ? undefined : ((await save(reading.value)) ?? undefined);
      setRefusal(failure);
      const fields = (reading.errors ?? fieldErrorsOf(failure)).map(({ field }) => field);
      if (fields.length > 0) onErrors?.(fields);
      focusFirst([...fields, failure && BLAMED_FIELD[failure.code]]);
    } finally {
      busy.current = false;
      setSaving(false);
    }
  }

  /** Takes in a change from elsewhere, such as a product's new stock. */
  const absorb = useCallback(
    (/** @type {(values: Values) => Values} */ change) =>
      setFormikState((state) => ({ ...state, values: change(state.values) })),
    [setFormikState],
  );

  /** A change by the owner, after which the last refusal may no longer hold. */
  const update = useCallback(
    (/** @type {(values: Values) => Values} */ change) => {
      setRefusal(undefined);
      absorb(change);
    },
    [absorb],
  );

  /** @param {string} name @param {unknown} value */
  const set = (name, value) => update((current) => setIn(current, name, value));

  /** @type {Failure | undefined} */
  const failure = submitted && errors.length > 0 ? { code: 'invalid', details: errors } : refusal;

  return {
    values,
    /** What the form showed before the owner's changes. */
    seen,
    dirty: !isEqual(values, seen),
    saving,
    failure,
    errorAt,
    submit,
    absorb,
    update,
    setSeen,
    set,
    forgetRefusal: () => setRefusal(undefined),

    /** @param {Values} fresh */
    reset(fresh) {
      formik.resetForm({ values: fresh });
      setSeen(fresh);
    },

    /** The props of a text field. @param {string} name @param {{ isAmount?: boolean }} [options] */
    field: (name, { isAmount } = {}) => ({
      value: /** @type {string} */ (getIn(values, name)),
      error: errorAt(name, isAmount),
      onChange: (/** @type {string} */ text) => set(name, text),
      // Passing through an empty field is not yet a mistake.
      onBlur: () => void (getIn(values, name) !== '' && formik.setFieldTouched(name)),
      ref: (/** @type {{ focus(): void } | null} */ input) => void inputs.current.set(name, input),
    }),
  };
}

/**
 * @template {import('formik').FormikValues} Values
 * @typedef {ReturnType<typeof useForm<Values, any>>} Form
 */
