import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { keychain } from 'expo-secure-store';
import { App } from '../../../App';
import { newOwner } from './owner.js';

export const server = JSON.parse(process.env.TEST_SERVER);

configure({ asyncUtilTimeout: 30_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  keychain.clear();
  await AsyncStorage.clear();
});

export const launch = () => render(<App />);

/** An owner with a store, signed in on this phone. */
export async function signedInOwner() {
  const owner = await newOwner(server);
  keychain.set('account.session', JSON.stringify(owner.account));
  return owner;
}

export const see = (text) => screen.findAllByText(text);
export const tap = async (name, role = 'button') =>
  userEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));

export async function fill(values) {
  for (const [label, text] of Object.entries(values))
    await userEvent.paste(await screen.findByLabelText(label), text);
}
