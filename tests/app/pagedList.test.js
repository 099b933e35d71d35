import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { KitRoot } from '../../components/frame/KitRoot';
import { PagedList, unpaged } from '../../src/components/PagedList';
import '../../src/i18n';

const listOf = (ids) => (
  <KitRoot direction="ltr">
    <PagedList
      list={unpaged({ items: ids.map((id) => ({ id })), complete: true })}
      renderItem={({ item }) => <Text>{item.id}</Text>}
    />
  </KitRoot>
);

test('a row may be measured after the list has lost it', async () => {
  render(listOf(['first', 'last']));
  let cell = await screen.findByText('last');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(listOf(['first']));
  const layout = { x: 0, y: 80, width: 360, height: 90 };
  expect(() => act(() => void onLayout({ nativeEvent: { layout } }))).not.toThrow();
});
