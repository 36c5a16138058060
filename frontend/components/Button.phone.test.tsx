import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

it('calls onPress', async () => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('ignores a press while isLoading is set', async () => {
  const onPress = jest.fn();
  render(<Button isLoading label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
