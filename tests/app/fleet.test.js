import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { Linking, Share, Vibration } from 'react-native';
import { readInviteCode } from '../../utils/couriers/inviteCode.js';
import { COURIER_PHONE, line } from '../support/client.js';
import { launch, see, signedInOwner, tap } from '../support/app/phone.js';

/** Gives the function that lets a minute pass for what repeats each minute. The socket's timers stay real. */
function holdMinutes() {
  const { setInterval, clearInterval } = global;
  const repeating = new Map();
  jest.spyOn(global, 'setInterval').mockImplementation((work, ms) => {
    if (ms !== 60_000) return setInterval(work, ms);
    const timer = {};
    repeating.set(timer, work);
    return timer;
  });
  jest
    .spyOn(global, 'clearInterval')
    .mockImplementation((timer) => repeating.delete(timer) || clearInterval(timer));
  return () => act(async () => repeating.forEach((work) => work()));
}

test("the invite goes to the phone's share sheet, and a courier can be called", async () => {
  const owner = await signedInOwner();
  await owner.hireCourier();
  const { code } = await owner.get('/invite');
  // As on iOS when the sheet is closed. Android always reports it shared.
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launch();
  await tap('More', 'tab');
  await tap(/Couriers/);
  await tap('Share');
  expect(readInviteCode(Share.share.mock.calls[0][0].message)).toBe(code);
  await tap('Call Youssef');
  expect(Linking.openURL.mock.calls).toEqual([[`tel:${COURIER_PHONE}`]]);
});

test('an order that waited before the app opened rings and buzzes each minute, until the queue is touched', async () => {
  const owner = await signedInOwner();
  await owner.orderOnline([line(await owner.addProduct())]);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const minutePasses = holdMinutes();
  launch();
  await screen.findByLabelText('1 order waiting');
  await minutePasses();
  await minutePasses();
  await waitFor(() => expect(createAudioPlayer().play).toHaveBeenCalledTimes(2));
  expect(vibrate).toHaveBeenCalledTimes(2);

  fireEvent((await see('Client Essai'))[0], 'startShouldSetResponderCapture');
  await minutePasses();
  expect(vibrate).toHaveBeenCalledTimes(2);
});
