import { act, screen } from '@testing-library/react-native';
import { report } from 'expo-network';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { line } from '../support/client.js';
import { launch, see, signedInOwner, tap } from '../support/app/phone.js';

test('a change of signal strength keeps the socket, and a change of network replaces it', async () => {
  await signedInOwner();
  const sockets = [];
  const RealSocket = global.WebSocket;
  global.WebSocket = class extends RealSocket {
    constructor(url) {
      super(url);
      sockets.push(this);
    }
  };
  try {
    launch();
    await see('No orders yet');
    act(() => [report({}), report({})]);
    expect(sockets).toHaveLength(1);
    act(() => [report({ type: 'CELLULAR' }), report({})]);
    expect(sockets).toHaveLength(2);
  } finally {
    global.WebSocket = RealSocket;
  }
});

test("a dialog makes room with the keyboard library's view, the only one that hears of the keyboard there", async () => {
  const owner = await signedInOwner();
  await owner.orderOnline([line(await owner.addProduct())]);
  launch();
  await tap(/Client Essai/);
  await tap('Reject');
  const [holder] = screen.UNSAFE_getAllByProps({ behavior: 'padding' });
  expect(holder.type).toBe(KeyboardAvoidingView);
});

test("the store's editor covers the tabs, so that its footer rides on the keyboard and not above it", async () => {
  await signedInOwner();
  launch();
  await tap('More', 'tab');
  await tap(/Details/);
  await screen.findByLabelText('Store name');
  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(screen.UNSAFE_getAllByType(KeyboardStickyView)).not.toEqual([]);
});
