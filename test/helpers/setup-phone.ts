import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';

import { wrapTimersInAct } from './act-scope';

// Where Node's Buffer exists, @exodus/bytes assumes that the global TextDecoder is Node's too.
Object.assign(globalThis, { TextDecoder });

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
}));

// Jest has no layout engine, so FlashList is given a phone-sized viewport and fixed row heights.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 72 }),
  };
});

wrapTimersInAct();

// The first render of a test file transforms lazily loaded modules when the cache is cold.
configure({ asyncUtilTimeout: 15_000 });

// react-native-drawer-layout reads this deprecated API at import, which warns in every test file.
const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    printWarning(message, ...values);
};
