import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { RuntimeContext } from '../../contexts/RuntimeContext';
import { useAnimatedAngle } from './useAnimatedAngle';

jest.useFakeTimers();

const selectHeadingDeg = (state) => state.magneticHeadingDeg;

it('follows the store without rendering again', () => {
  const store = createStore(() => ({ magneticHeadingDeg: 0 }));
  const wrapper = ({ children }) => <RuntimeContext value={{ orientation: { store } }}>{children}</RuntimeContext>;
  const countRender = jest.fn();
  const { result } = renderHook(
    () => {
      countRender();
      return useAnimatedAngle(selectHeadingDeg);
    },
    { wrapper },
  );

  for (const magneticHeadingDeg of [10, 20, 30]) act(() => store.setState({ magneticHeadingDeg }));
  act(() => jest.advanceTimersByTime(1000));

  expect(result.current.get()).toBe(30);
  expect(countRender).toHaveBeenCalledTimes(1);
});
