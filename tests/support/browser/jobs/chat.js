import { FATIMA, SEND, customerWrites, repliesTo } from '../chat.js';

export const CHAT_JOBS = {
  'A message': {
    route: SEND,
    queued: true,
    async arrange(owner) {
      const scene = await customerWrites(owner, FATIMA, ['Salam']);
      return { ...scene, state: () => repliesTo(owner, scene) };
    },
    fillIn: (app) => app.fill({ Message: 'Marhba' }),
    taps: ['Send'],
    states: [[], ['Marhba']],
    saved: (app) => app.page.getByRole('img', { name: 'Sent', exact: true }),
    unsaved: /^Not sent/,
    async elsewhere(owner, { id }) {
      await owner.post(`/customers/${id}/messages`, { text: 'From the counter' });
      return 'From the counter';
    },
  },
};
