import { customerSchema } from '../customers/schemas.js';
import { check } from '../fields.js';
import { formatPhone, phoneSearchDigits } from '../phone.js';

/** @typedef {{ name: string, phone: string }} CustomerValues */

/** A new customer starts from the search that did not find them. @param {string} typed @returns {CustomerValues} */
export const searchedCustomer = (typed) =>
  phoneSearchDigits(typed).length > 0 ? { name: '', phone: typed } : { name: typed, phone: '' };

/** @param {Pick<import('../types.js').Customer, 'name' | 'phone'>} customer @returns {CustomerValues} */
export const customerValues = ({ name, phone }) => ({ name, phone: phone ? formatPhone(phone) : '' });

/** @param {CustomerValues} values */
export const readCustomer = (values) => check(customerSchema, values);
