import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createStore } from '../src/store/createStore';

jest.mock('../src/App', () => ({ App: 'App' }));
jest.mock('../src/device/native/createNativeDeviceAdapters', () => ({
  createNativeDeviceAdapters: jest.fn(),
}));
jest.mock('../src/store/createStore', () => ({ createStore: jest.fn() }));

it('creates one store when the root component is mounted twice', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [, getComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getComponent();

  render(<RootComponent />).unmount();
  render(<RootComponent />);

  expect(createStore).toHaveBeenCalledTimes(1);
});
