import { CENTRE } from '../../client.js';
import { drawCircle } from '../map.js';

const onArea = (state) => async (owner) => {
  const { id } = await owner.addArea({ name: 'Maârif', deliveryFee: 1000 });
  return { id, path: `/more/area/${id}`, state: () => state(owner) };
};

export const AREA_JOBS = {
  'A new area': {
    route: 'POST /areas',
    creates: true,
    arrange: (owner) => ({ path: '/more/area', state: () => owner.names('/areas') }),
    async fillIn(app) {
      await drawCircle(app, CENTRE, 2);
      await app.fill({ Name: 'Maârif', Fee: '10' });
    },
    taps: ['Save the area'],
    states: [[], ['Maârif']],
    saved: 'Area saved',
  },

  "An area's fee": {
    route: 'PATCH /areas/:id',
    arrange: onArea(async (owner) => (await owner.all('/areas'))[0].deliveryFee),
    fillIn: (app) => app.fill({ Fee: '12' }),
    taps: ['Save the area'],
    states: [1000, 1200],
    saved: 'Area saved',
    async elsewhere(owner, { id }) {
      await owner.patch(`/areas/${id}`, { deliveryFee: 1750 });
      return 'Changed meanwhile to: 17.50';
    },
  },

  'Deleting an area': {
    route: 'DELETE /areas/:id',
    arrange: onArea((owner) => owner.names('/areas')),
    taps: ['More actions', 'Delete the area', 'Delete'],
    states: [['Maârif'], []],
    saved: 'Area deleted',
    async elsewhere(owner, { id }) {
      await owner.must('DELETE', `/areas/${id}`);
      return /^This no longer exists/;
    },
  },

  'Moving an area down': {
    route: 'PUT /areas/order',
    async arrange(owner) {
      for (const [index, name] of ['Anfa', 'Belvédère', 'Californie'].entries())
        await owner.addArea({ name, radiusKm: index + 1 });
      return { path: '/more/areas', state: () => owner.names('/areas') };
    },
    taps: ['Move Anfa down'],
    states: [
      ['Anfa', 'Belvédère', 'Californie'],
      ['Belvédère', 'Anfa', 'Californie'],
    ],
    saved: 'Areas reordered',
    async elsewhere(owner) {
      await owner.addArea({ name: 'Derb Sultan' });
      return 'Derb Sultan';
    },
  },
};
