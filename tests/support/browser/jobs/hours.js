import { eachWeekday, minutesOf } from '../../../../utils/hours/week.js';
import { addDays, dayOf, formatDay, instantAt } from '../../../../utils/time.js';
import { line } from '../../client.js';

export const daily = (...ranges) => eachWeekday(() => ranges);

/** Far enough ahead to be neither today nor tomorrow, though midnight passes during a test. */
export const DAY = addDays(dayOf(Date.now()), 3);

const instant = (day, time) => new Date(instantAt(day, minutesOf(time))).toISOString();
export const slotAt = (start, end, day = DAY) => ({
  slotStart: instant(day, start),
  slotEnd: instant(day, end),
});

export const chooseDay = (app, day = DAY) =>
  app.choose(new RegExp(`^${formatDay(day, 'en', 'dddd D MMMM')}`));

/** An accepted delivery, the address of its Schedule screen, and a way to read its slot. */
export async function scheduling(owner, slot) {
  const { id } = await owner.deliver([line(await owner.addProduct())], slot);
  async function state() {
    const { slotStart, slotEnd } = await owner.get(`/orders/${id}`);
    return slotStart && { slotStart, slotEnd };
  }
  return { id, path: `/orders/${id}/slot`, state };
}

async function rescheduled(owner, { id }) {
  await owner.must('PUT', `/orders/${id}/slot`, slotAt('11:00', '12:00'));
  return /^Changed meanwhile to: .* 11:00–12:00$/;
}

export const HOURS_JOBS = {
  'The opening hours': {
    route: 'PATCH /store',
    async arrange(owner) {
      await owner.patch('/store', { hours: daily(['09:00', '18:00']) });
      return { path: '/more/hours', state: async () => (await owner.get('/store')).hours.mon };
    },
    async fillIn(app) {
      await app.tap(/^Monday/);
      await app.fill({ 'Closes, Monday, range 1': '20h30' });
    },
    taps: ['Save'],
    states: [[['09:00', '18:00']], [['09:00', '20:30']]],
    saved: 'Hours saved',
    async elsewhere(owner) {
      await owner.patch('/store', { hours: daily(['10:00', '17:00']) });
      return 'Changed meanwhile to: 10:00–17:00';
    },
  },

  'Booking a slot': {
    route: 'PUT /orders/:id/slot',
    arrange: (owner) => scheduling(owner),
    async fillIn(app) {
      await chooseDay(app);
      await app.choose(/ 18:00–18:30$/);
    },
    taps: ['Save the slot'],
    states: [null, slotAt('18:00', '18:30')],
    saved: /^Slot saved: .* 18:00–18:30$/,
    elsewhere: rescheduled,
  },

  'Giving up a slot': {
    route: 'DELETE /orders/:id/slot',
    arrange: (owner) => scheduling(owner, slotAt('18:00', '18:30')),
    fillIn: (app) => app.choose('As soon as possible'),
    taps: ['Save the slot'],
    states: [slotAt('18:00', '18:30'), null],
    saved: 'Slot saved: As soon as possible',
    elsewhere: rescheduled,
  },
};
