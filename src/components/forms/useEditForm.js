import pick from 'lodash/pick';
import union from 'lodash/union';
import { useEffect, useEffectEvent, useState } from 'react';
import { differences, mergeValues } from '../../../utils/forms/meanwhile.js';
import { useWords } from '../../i18n/useWords';
import { useForm } from './useForm';

/** @import { Failure } from '../../../utils/failure.js' */

/**
 * A form over a record that other devices can change too. It follows their changes, sends only its own, and
 * replaces none of theirs until the owner has been told.
 * @template {{ version: number }} Stored
 * @template {import('formik').FormikValues} Values
 * @template Request
 * @param {Stored | undefined} stored Nothing, for a record that the form is to create.
 * @param {object} rules
 * @param {(stored: Stored | undefined) => Values} rules.toValues Its fields have the record's names.
 * @param {Parameters<typeof useForm<Values, Request>>[1]} rules.read
 * @param {(name: string, values: Values) => string} [rules.show] A field's value in words, where it is not text.
 * @param {import('../../../utils/forms/meanwhile.js').Linked} [rules.linked] Fields that are sent and followed as one.
 * @param {typeof mergeValues<Values>} [rules.merge] For values that `mergeValues` would merge too coarsely.
 */
export function useEditForm(
  stored,
  { toValues, read, linked, merge = mergeValues, show = (name, values) => values[name] },
) {
  const { t } = useWords();
  const [base, setBase] = useState(stored);
  const [clashes, setClashes] = useState({
    all: /** @type {string[]} */ ([]),
    untold: /** @type {string[]} */ ([]),
  });
  const baseValues = toValues(base);
  const form = useForm(baseValues, read);
  const changed = differences(form.values, baseValues, linked);

  /** @param {Stored} fresh */
  function takeIn(fresh) {
    const merged = (/** @type {Values} */ values) => merge(baseValues, values, toValues(fresh), linked);
    const names = merged(form.values).clashes;
    form.absorb((values) => merged(values).values);
    setClashes(({ all, untold }) => ({ all: union(all, names), untold: union(untold, names) }));
    setBase(fresh);
  }

  // A change heard of during a save is most likely that very save.
  const isNewer = !form.saving && stored !== undefined && stored.version > (base?.version ?? -1);
  const follow = useEffectEvent(() => stored && takeIn(stored));
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Formik's values cannot be set during a render.
    if (isNewer) follow();
  }, [isNewer, stored]);

  /** @param {string} name */
  function clashAt(name) {
    if (!clashes.all.includes(name) || !changed.includes(name)) return undefined;
    const value = show(name, baseValues);
    return value === '' ? t('elsewhere.cleared') : t('elsewhere.changed', { value });
  }

  /**
   * @param {(request: Request, edit: { changed: string[], seen: Partial<Stored> }) => Promise<Failure | undefined>} save
   * @param {Request} request
   * @returns {Promise<Failure | undefined>}
   */
  async function saveOver(save, request) {
    /** @type {Failure | undefined} */
    const failure = clashes.untold.some((name) => changed.includes(name))
      ? { code: 'changed_meanwhile', details: { current: base } }
      : await save(request, { changed, seen: pick(base, changed) });
    if (failure?.code !== 'changed_meanwhile') return failure;
    takeIn(failure.details.current);
    // The owner now knows, so saving again is their decision.
    setClashes(({ all }) => ({ all, untold: [] }));
    return failure;
  }

  return {
    ...form,
    /** The record as the form last saw it. */
    base,
    dirty: changed.length > 0,
    submit: (/** @type {Parameters<typeof saveOver>[0]} */ save) =>
      form.submit((request) => saveOver(save, request)),

    /** @type {typeof form.errorAt} */
    errorAt: (name, isAmount) => form.errorAt(name, isAmount) ?? clashAt(name),

    /** @type {typeof form.field} */
    field(name, options) {
      const field = form.field(name, options);
      return { ...field, error: field.error ?? clashAt(name) };
    },

    /** Goes on from where an earlier form stood. @param {Stored | undefined} itsBase @param {Values} values */
    resume(itsBase, values) {
      form.absorb(() => values);
      setBase(itsBase);
    },
  };
}
