import { screen } from '@testing-library/react-native';
import { fill, launch, see, signedInOwner, tap } from '../support/app/phone.js';

test('a promotion is made from More, and its check boxes have a role and a state', async () => {
  const owner = await signedInOwner();
  const [area, tea] = [await owner.addArea(), await owner.addProduct()];
  launch();
  await tap('More', 'tab');
  await tap(/Promotions/);
  await tap('New promotion');
  await fill({ Title: 'Voisins', 'Percent off': '10' });
  await tap('A selection', 'radio');
  await tap(/Thé vert/, 'checkbox');
  expect(screen.getByRole('checkbox', { name: /Thé vert/ })).toBeChecked();
  await tap('Done');
  await tap('Save');
  await see('Running');
  expect(await owner.all('/promotions')).toMatchObject([{ areaIds: [area.id], productIds: [tea.id] }]);
});
