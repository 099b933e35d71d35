import { useState } from 'react';
import { useEditForm } from '@shop/forms/useEditForm';
import { customerValues, readCustomer, searchedCustomer } from '../../../utils/forms/customerForm.js';

/** @import { Customer } from '../../../utils/types.js' */

/**
 * A customer has no version, so this counts the corrections heard of while the form is open.
 * @param {Customer | undefined} customer
 */
function useVersioned(customer) {
  const [last, setLast] = useState(customer && { ...customer, version: 0 });
  if (customer && last && (customer.name !== last.name || customer.phone !== last.phone))
    setLast({ ...customer, version: last.version + 1 });
  return last;
}

/**
 * @param {Customer | undefined} customer None for a new one.
 * @param {string} searched What a new one starts from.
 */
export function useCustomerForm(customer, searched) {
  const stored = useVersioned(customer);
  const [start] = useState(() => searchedCustomer(searched));
  const form = useEditForm(stored, {
    toValues: (known) => (known ? customerValues(known) : start),
    read: readCustomer,
  });

  /** @type {typeof form.submit} */
  const submit = (save) =>
    form.submit(async (...request) => {
      const failure = await save(...request);
      if (failure?.code !== 'changed_meanwhile') return failure;
      // The server's copy must not give way to the older one that this device holds.
      return { ...failure, details: { current: { ...failure.details.current, version: stored?.version } } };
    });
  return { ...form, submit };
}
