import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { files } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { unzipSync } from 'fflate';
import { Path } from 'react-native-svg';
import { BarChart } from '../../components/chart/BarChart';
import { barBoxes, placeLabels } from '../../components/chart/geometry';
import { DirectionProvider } from '../../components/Direction';
import { dayOf } from '../../utils/time.js';
import { launch, see, signedInOwner, tap } from '../support/app/phone.js';
import { line } from '../support/client.js';

const BARS = [30, 0, 120].map((value, index) => ({
  key: String(index),
  value,
  tick: `T${index}`,
  figure: String(value),
  name: `Bar ${index}`,
  reading: `${value} units`,
}));

/** Jest lays nothing out, so the chart is told that it is 300 wide. Gives where each bar starts. */
function drawChart(direction) {
  render(
    <DirectionProvider value={direction}>
      <BarChart label="Units" bars={BARS} height={100} stepLabels={{ previous: 'Earlier', next: 'Later' }} />
    </DirectionProvider>,
  );
  fireEvent(screen.getByLabelText('Units'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  return screen.UNSAFE_getAllByType(Path).map(({ props }) => Number(/^M([\d.]+)/.exec(props.d)[1]));
}

test('the chart reads its highest bar, then the one that is tapped or stepped to', async () => {
  expect(drawChart('ltr')).toEqual([22, 122, 222]);
  expect(screen.getByRole('radio', { name: 'Bar 2: 120 units' })).toBeChecked();
  await userEvent.press(screen.getByRole('radio', { name: 'Bar 1: 0 units' }));
  expect(screen.getByText('0 units')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Earlier' }));
  expect(screen.getByText('30 units')).toBeOnTheScreen();
});

test('in Arabic the first bar is on the right', () => {
  expect(drawChart('rtl')).toEqual([222, 122, 22]);
});

test('a zero is a line, and the least amount is plainly more', () => {
  const heights = (values) =>
    barBoxes(values, { width: 300, height: 100, mirrored: false }).map(({ height }) => height);
  expect(heights([0, 1, 500_000, 1_000_000])).toEqual([2, 6, 50, 100]);
  expect(heights([0, 0])).toEqual([2, 2]);
});

test('labels stay inside the chart and never touch, and the anchor has one', () => {
  const lines = Array.from({ length: 31 }, (_, index) => index + 1).flatMap((count) =>
    [200, 328, 1_100].flatMap((width) =>
      [8, 23, 41, 77, 190].flatMap((labelWidth) =>
        [0, count - 1].map((anchor) => ({ count, width, labelWidth, anchor })),
      ),
    ),
  );
  const wrong = lines.filter((chart) => {
    const labels = placeLabels(chart);
    const edges = [0, ...labels.flatMap(({ start }) => [start, start + chart.labelWidth]), chart.width];
    const inOrder = edges.slice(1).every((edge, before) => edge >= edges[before]);
    return !inOrder || !labels.some(({ index }) => index === chart.anchor);
  });
  expect(wrong).toEqual([]);
  expect(placeLabels({ count: 7, width: 328, labelWidth: 30, anchor: 6 })).toHaveLength(7);
});

test('an export goes to the share sheet, a refusal is told, and signing out removes the file', async () => {
  const owner = await signedInOwner();
  await owner.sell([line(await owner.addProduct(), 3)], { handOver: true });
  launch();
  await see('60.00');
  await tap(/Revenue today/);
  await screen.findByRole('radio', { name: /60\.00.DH · 1 order$/ });

  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await tap('Export to Excel');
  await see(/could not be saved or shared/);
  await tap('Try again');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  const uri = `file:///cache/Exports/orders-${dayOf(Date.now())}.xlsx`;
  expect(shareAsync).toHaveBeenLastCalledWith(uri, {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  });
  const sheetIn = (bytes) => unzipSync(new Uint8Array(bytes))['xl/worksheets/sheet1.xml'];
  expect(Buffer.from(sheetIn(files.get(uri))).toString()).toContain('3 × Thé vert');
  expect(screen.queryByText(/not exported|file is ready/)).toBeNull();

  await tap('More', 'tab');
  await tap('Sign out');
  await see(/^Sign out\?|^Sign out of/);
  await tap('Sign out');
  await waitFor(() => expect(files.size).toBe(0));
});
