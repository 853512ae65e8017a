// Drives the whole app under the iOS and Android presets, through the phone's own adapters.
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/Root';
import { createLocalBilling } from '@/dev/localBilling';
import { purchasePro } from '@/services/entitlement';
import { sessionState } from '@/store/sessionState';

const billing = createLocalBilling(async () => 'succeed');

/** Buys Pro from the local store, before or after the app is launched. */
export async function grantPro() {
  await act(() => purchasePro(billing, 'local_pro_yearly'));
}

export function getOpenStore() {
  return sessionState.getState().session.store;
}

/** Runs `action`, then lets the commits and renders that it started finish. */
export async function runAndFlush(action) {
  await act(async () => {
    action();
    await new Promise((resolve) => setTimeout(resolve));
  });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function launchApp(services = {}) {
  sessionState.setState(sessionState.getInitialState());
  render(<Root services={{ apiUrl: '', billing, ...services }} />);
  await runAndFlush(() => {});
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Presses the buttons `names` in order. A name is a string or a RegExp. */
export async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await runAndFlush(() => fireEvent.press(button));
  }
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    const field = await screen.findByLabelText(label);
    await runAndFlush(() => fireEvent.changeText(field, text));
  }
}

export async function openTab(name) {
  const tab = await screen.findByLabelText(name);
  await runAndFlush(() => fireEvent.press(tab));
}

/** Opens the app as a guest, commits `seed(transaction)` if given, and returns its result. */
export async function startAsGuest(seed = async () => {}, services = {}) {
  await launchApp(services);
  await pressButtons('Continue as guest');
  return act(() => getOpenStore().commit(seed));
}
