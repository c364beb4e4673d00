import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { DeviceAdapters } from './types';

const DeviceContext = createContext<DeviceAdapters | null>(null);

interface DeviceProviderProps {
  device: DeviceAdapters;
  children: ReactNode;
}

export function DeviceProvider({
  device,
  children,
}: DeviceProviderProps): ReactElement {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): DeviceAdapters {
  const device = useContext(DeviceContext);
  if (device === null) {
    throw new Error('useDevice must be called inside a DeviceProvider');
  }
  return device;
}
