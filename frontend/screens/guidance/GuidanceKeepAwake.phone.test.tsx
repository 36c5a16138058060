import { render } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { createStore } from 'zustand/vanilla';
import { RuntimeContext } from '../../contexts/RuntimeContext';
import { GuidanceKeepAwake } from './GuidanceKeepAwake';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

beforeEach(() => void jest.clearAllMocks());

it.each([
  { status: 'following', isKeepScreenOnEnabled: true, expectedLockCount: 1 },
  { status: 'following', isKeepScreenOnEnabled: false, expectedLockCount: 0 },
  { status: 'paused', isKeepScreenOnEnabled: true, expectedLockCount: 0 },
  { status: 'idle', isKeepScreenOnEnabled: true, expectedLockCount: 0 },
])('holds $expectedLockCount wake locks while $status with the setting $isKeepScreenOnEnabled', (testCase) => {
  const runtime = {
    deviceStore: createStore(() => ({ isForeground: true })),
    settings: { store: createStore(() => ({ isKeepScreenOnEnabled: testCase.isKeepScreenOnEnabled })) },
    guidance: { store: createStore(() => ({ status: testCase.status })) },
  };
  render(
    <RuntimeContext value={runtime}>
      <GuidanceKeepAwake />
    </RuntimeContext>,
  );
  expect(useKeepAwake).toHaveBeenCalledTimes(testCase.expectedLockCount);
});
