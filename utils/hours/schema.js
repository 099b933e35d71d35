import { string, tuple } from 'yup';
import { list, record, requiredText } from '../fields.js';
import { LIMITS } from '../limits.js';
import { parseDay } from '../time.js';
import { WEEKDAYS, eachWeekday } from './week.js';

const TIME = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Without yup's own casting, which would take a number for text. */
const text = () => Object.assign(string(), { transforms: [] }).typeError('wrong_type').required('required');

const time = () =>
  text()
    .transform((given) => (given === '24:00' ? '00:00' : given))
    .matches(TIME, { message: 'bad_time', excludeEmptyString: true });

const day = () => text().test({ message: 'bad_date', test: (given) => !given || parseDay(given) !== null });

const range = tuple([time(), time()]).typeError('wrong_type').required('required');

const weekSchema = record(eachWeekday(() => list(range, LIMITS.rangesInDay)))
  .default(undefined)
  // A missing day is closed, so dropping a misspelt one would close the shop without a word.
  .test({
    message: 'not_allowed',
    test: (_week, { originalValue }) =>
      Object.keys(originalValue ?? {}).every((name) => WEEKDAYS.some((weekday) => weekday === name)),
  });

/** Null is "not set". */
export const hoursSchema = weekSchema.notRequired();

const specialRunSchema = record({
  name: requiredText(LIMITS.name),
  from: day(),
  to: day().test({
    message: 'ends_before_start',
    test: (to, { parent }) => typeof parent.from !== 'string' || !(Date.parse(to) < Date.parse(parent.from)),
  }),
  hours: weekSchema,
});

export const specialHoursSchema = list(specialRunSchema, LIMITS.specialHours);
