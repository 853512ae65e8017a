// Drives the whole app under the iOS and Android presets, through the phone's own adapters.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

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

async function chooseIosMenuItem(buttonName, itemLabel) {
  const showSheet = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  await pressButtons(buttonName);
  await waitFor(() => expect(showSheet).toHaveBeenCalled());
  const [{ options }, selectIndex] = showSheet.mock.lastCall;
  showSheet.mockRestore();
  expect(options).toContain(itemLabel);
  await runAndFlush(() => selectIndex(options.indexOf(itemLabel)));
}

/** The Android sheet ignores presses while it slides in, and reports one after it slides out. */
async function chooseAndroidMenuItem(buttonName, itemLabel) {
  await pressButtons(buttonName);
  const item = await screen.findByRole('button', { name: itemLabel });
  await waitFor(() => {
    fireEvent.press(item);
    expect(item).not.toBeOnTheScreen();
  });
  await runAndFlush(() => {});
}

/** Presses the button `buttonName`, then chooses `itemLabel` in the action sheet that opens. */
export function chooseMenuItem(buttonName, itemLabel) {
  const chooseItem = Platform.OS === 'ios' ? chooseIosMenuItem : chooseAndroidMenuItem;
  return chooseItem(buttonName, itemLabel);
}

/** Native pickers change the local date of their `value` and keep its time of day. */
function selectPickerDay({ value, onValueChange }, day) {
  const date = new Date(value);
  if (day) {
    const [year, month, dayOfMonth] = day.split('-').map(Number);
    date.setFullYear(year, month - 1, dayOfMonth);
  }
  return runAndFlush(() => onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date));
}

/** Picks `day` (YYYY-MM-DD) in the field `label`. Without `day`, confirms the date it opens on. */
export async function pickDay(label, day) {
  if (Platform.OS === 'ios') {
    await pressButtons(label);
    await selectPickerDay(screen.UNSAFE_getByType(DateTimePicker).props, day);
    await pressButtons('Set date');
  } else {
    const openPicker = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    await pressButtons(label);
    await selectPickerDay(openPicker.mock.lastCall[0], day);
    openPicker.mockRestore();
  }
}

/** Chooses `value` in the SelectField `label`. */
export async function selectOption(label, value) {
  if (Platform.OS === 'ios') await pressButtons(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  await runAndFlush(() => picker.props.onValueChange(value));
  if (Platform.OS === 'ios') await pressButtons('Choose');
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
