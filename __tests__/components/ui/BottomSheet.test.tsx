import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { BottomSheet } from '../../../src/components/ui/BottomSheet';
import { Text } from '../../../src/components/ui/Text';

const onClose = jest.fn();

function FilterSheet({ isVisible = true, isDismissible = true }) {
  return (
    <BottomSheet
      isVisible={isVisible}
      isDismissible={isDismissible}
      title="Filters"
      closeLabel="Close"
      onClose={onClose}
    >
      <Text>Content</Text>
    </BottomSheet>
  );
}

async function finishAnimations(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

function dragSheet(translationY: number, velocityY = 0): void {
  const gesture = createGestureController('sheet-drag');
  gesture.begin();
  gesture.activate();
  gesture.update({ translationY });
  gesture.end({ translationY, velocityY });
}

jest.useFakeTimers();

describe.each([
  ['a backdrop press', () => fireEvent.press(screen.getByLabelText('Close'))],
  [
    'the Android back button',
    () => fireEvent(screen.getByText('Content'), 'requestClose'),
  ],
  ['a long drag', () => dragSheet(200)],
  ['a fast drag', () => dragSheet(30, 1500)],
])('%s', (_description, dismissSheet) => {
  it('closes a dismissible sheet', async () => {
    render(<FilterSheet />);

    dismissSheet();
    await finishAnimations();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not close a non-dismissible sheet', async () => {
    render(<FilterSheet isDismissible={false} />);

    dismissSheet();
    await finishAnimations();

    expect(onClose).not.toHaveBeenCalled();
  });
});

it('stays open after a short, slow drag', async () => {
  render(<FilterSheet />);

  dragSheet(30);
  await finishAnimations();

  expect(onClose).not.toHaveBeenCalled();
});

it('unmounts its content after it is hidden', async () => {
  render(<FilterSheet />);
  await finishAnimations();

  screen.rerender(<FilterSheet isVisible={false} />);
  await finishAnimations();

  expect(screen.queryByText('Content')).not.toBeOnTheScreen();
});

it('stays mounted when reopened during the closing animation', async () => {
  render(<FilterSheet />);
  await finishAnimations();
  screen.rerender(<FilterSheet isVisible={false} />);

  screen.rerender(<FilterSheet />);
  await finishAnimations();

  expect(screen.getByText('Content')).toBeOnTheScreen();
});

it('lets the keyboard cover the bottom inset', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
      <FilterSheet />
    </SafeAreaInsetsContext>,
  );

  const { props } = screen.UNSAFE_getByType(KeyboardAvoidingView);
  expect(props.keyboardVerticalOffset).toBe(-34);
});
