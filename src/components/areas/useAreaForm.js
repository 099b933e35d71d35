import { useState } from 'react';
import { OUTLINE_FIELDS, areaValues, readAreaForm } from '../../../utils/forms/areaForm.js';
import { useWords } from '../../i18n/useWords';
import { useEditForm } from '../forms/useEditForm';

/** @import { AreaValues } from '../../../utils/forms/areaForm.js' */
/** @import { Area, Pin } from '../../../utils/types.js' */

/** @typedef {ReturnType<typeof useAreaForm>} AreaForm */

/** @param {Area | undefined} area @param {Pin | null} storePin */
export function useAreaForm(area, storePin) {
  const { t, format } = useWords();
  // A store that moves meanwhile must not count as a change to this form.
  const [centre] = useState(storePin);

  /** @param {string} name @param {AreaValues} values */
  function show(name, values) {
    if (name === 'active') return t(values.active ? 'areas.active' : 'areas.inactive');
    if (!OUTLINE_FIELDS.includes(name)) return String(values[/** @type {keyof AreaValues} */ (name)]);
    return values.shape === 'circle'
      ? t('areas.circleOf', { radius: values.radiusKm })
      : t('areas.polygonOf', { points: values.points.length });
  }

  return useEditForm(area, {
    toValues: (stored) => areaValues(stored, format.locale, centre),
    read: readAreaForm,
    linked: [OUTLINE_FIELDS],
    show,
  });
}
