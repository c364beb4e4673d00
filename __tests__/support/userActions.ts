import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { flushUpdates } from './timers';

// Each action also waits for the requests and renders that it causes.

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

export async function pressTab(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushUpdates();
}

export async function pressRadio(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushUpdates();
}

export async function pressCheckbox(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await flushUpdates();
}

export async function pressSwitch(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('switch', { name }));
  await flushUpdates();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pullToRefresh(): Promise<void> {
  const [refreshControl] = screen
    .UNSAFE_getAllByType(RefreshControl)
    .filter(control => !isHiddenFromAccessibility(control));
  act(() => {
    refreshControl?.props.onRefresh();
  });
  await flushUpdates();
}
