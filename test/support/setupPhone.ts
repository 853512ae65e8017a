import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

import { resetFileSystem } from './fakes/expo-file-system';
import { keychain } from './fakes/expo-secure-store';
import { resetPrinter } from './fakes/expo-print';
import { resetSharing } from './fakes/expo-sharing';
import { resetDatabases } from './fakes/expo-sqlite';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Reanimated itself runs unmocked, on the JavaScript thread.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// The PDF layout measures the real fonts, which the expo-asset fake reads from these paths.
jest.mock('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf', () =>
  require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
);
jest.mock('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf', () =>
  require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
);

// The date picker library requires its Android modules on import.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn(), dismiss: jest.fn() };
}

// Animations end at once, so that none updates a component after its test step.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  keychain.clear();
  resetDatabases();
  resetFileSystem();
  resetPrinter();
  resetSharing();
  await AsyncStorage.clear();
});
