import './loadBytesWithoutBuffer';
import 'react-native-gesture-handler/jestSetup';

import { setCameraPermission } from './fakeCamera';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => jest.requireActual('react-native').ScrollView,
}));

// FlashList 2.0.2 ships a jestSetup that refers to a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 64 }),
  };
});

jest.mock('expo-camera', () => jest.requireActual('./fakeCamera').fakeCameraModule);
beforeEach(() => setCameraPermission('granted'));
