// Runs the real TextInput component, which the presets otherwise replace with a stub.
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  FlatList,
  Keyboard,
  Platform,
  TextInput,
} from 'react-native';
import { Commands as androidCommands } from 'react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent';
import { Commands as iosCommands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';

import { showToast, showUndoToast } from '@/hooks/core/toast';
import { seedEstimate } from '@/test/support/estimateFixtures';
import {
  chooseMenuItem,
  openTab,
  pressButtons,
  runAndFlush,
  selectOption,
  startAsGuest,
} from '@/test/support/phoneApp';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');

const setTextAndSelection = jest
  .spyOn(Platform.OS === 'ios' ? iosCommands : androidCommands, 'setTextAndSelection')
  .mockImplementation();

async function openEditor(options) {
  await startAsGuest((transaction) => seedEstimate(transaction, options));
  await openTab('Estimates');
  await pressButtons(/EST-0001/);
}

async function openLineSheet() {
  await openEditor();
  await pressButtons('Custom');
  setTextAndSelection.mockClear();
}

function typeNativeText(label, text) {
  const event = { nativeEvent: { text, eventCount: 1 } };
  return runAndFlush(() => fireEvent(screen.getByLabelText(label), 'change', event));
}

test('typing in a sheet does not rewrite the native text', async () => {
  await openLineSheet();
  await typeNativeText('Unit price', '4');
  expect(screen.getByLabelText('Unit price').props.text).toBe('4');
  expect(setTextAndSelection.mock.calls.map(([, , text]) => text)).toEqual([]);
});

test('a number is selected on focus, and not again by a native layout', async () => {
  await openLineSheet();
  const input = screen.getByLabelText('Quantity');
  await runAndFlush(() => fireEvent(input, 'focus', {}));
  expect(setTextAndSelection.mock.calls.map((args) => args.slice(-2))).toEqual([[0, 1]]);
  expect(input.props.selectTextOnFocus).toBeUndefined();
});

test('a number pad without a next field has a Done key', async () => {
  await openLineSheet();
  await pressButtons('More options');
  expect(screen.getByLabelText('Line tax %').props.returnKeyType).toBe('done');
});

test('a sheet dismisses the keyboard of the field that it covers', async () => {
  await openEditor();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await pressButtons('From price list');
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the editor scrolls a focused field above the keyboard', async () => {
  await openEditor();
  const list = screen.UNSAFE_getAllByType(FlatList).at(-1);
  const scrollToOffset = jest.spyOn(list.instance, 'scrollToOffset');
  list.props.innerViewRef.current = {};
  list.props.onLayout({ nativeEvent: { layout: { height: 300 } } });
  const getFocusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, 500, 100, 48),
  });

  await runAndFlush(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } }),
  );
  getFocusedInput.mockRestore();
  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 280 });
});

test('"Other…" turns the unit picker into a focused text field', async () => {
  await openLineSheet();
  await selectOption('Unit', ' other');
  expect(screen.getByLabelText('Unit').props).toMatchObject({ text: '', autoFocus: true });
});

test('a reorder list that fits the screen shows the rows above the chosen one', async () => {
  await openEditor({
    lines: Array.from({ length: 8 }, (_, index) => ({ description: `Line ${index}` })),
  });
  await chooseMenuItem('Actions for Line 7', 'Reorder lines');
  expect(await screen.findAllByTestId('drag-handle')).toHaveLength(8);
});

test("a press on Undo is not handed over to the toast's swipe handler", async () => {
  await startAsGuest();
  await runAndFlush(() => showUndoToast('Line deleted', () => {}));
  const undoButton = screen.getByRole('button', { name: 'Undo' });
  expect(undoButton.props.onResponderTerminationRequest()).toBe(false);
});

if (Platform.OS === 'ios') {
  test('closing the wheel without choosing keeps the value', async () => {
    await openLineSheet();
    await selectOption('Unit', 'm²');
    await pressButtons('Unit');
    await runAndFlush(() => screen.UNSAFE_getByType(Picker).props.onValueChange(' other'));
    await pressButtons('Close');
    expect(screen.getByLabelText('Unit')).toHaveAccessibilityValue({ text: 'm²' });
  });

  test('VoiceOver announces a toast', async () => {
    await startAsGuest();
    await runAndFlush(() => showToast('Line deleted'));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Line deleted');
  });
}

if (Platform.OS === 'android') {
  const pressBack = () => runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));

  test('Back closes only the top sheet', async () => {
    await openLineSheet();
    await pressButtons('Measure');
    await pressBack();
    expect(screen.getByRole('heading', { name: 'New line' })).toBeOnTheScreen();
    await pressBack();
    expect(screen.getByRole('heading', { name: 'EST-0001' })).toBeOnTheScreen();
  });

  test('Back closes a menu and keeps its screen', async () => {
    await openEditor();
    await pressButtons('Estimate actions');
    await waitFor(() =>
      expect(screen.UNSAFE_queryAllByProps({ needsOffscreenAlphaCompositing: true }).length).toBe(
        0,
      ),
    );
    await pressBack();
    expect(await screen.findByRole('heading', { name: 'EST-0001' })).toBeOnTheScreen();
    expect(screen.queryByText('Duplicate')).toBeNull();
  });

  test('Back asks before it discards a form', async () => {
    await startAsGuest();
    await pressButtons('New job');
    await typeNativeText('Title', 'Bathroom');
    await pressBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
}
