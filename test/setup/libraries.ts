import '@shopify/flash-list/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import 'react-native-worklets';
import { useDeviceStore } from '@/shared/lib';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

configure({ asyncUtilTimeout: 10_000 });
// React Query notifies components from a timer, outside the act() scope of the event that caused it.
notifyManager.setNotifyFunction(notify => act(notify));
configureGlobal({ seed: 2027, numRuns: 50 });

// FlashList and toasts set state from animation frames. This wraps the function that Worklets has installed.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = callback => requestFrame(time => act(() => void callback(time)));

beforeEach(() => useDeviceStore.setState(useDeviceStore.getInitialState()));
