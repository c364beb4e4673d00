import { selectIsOffline } from '../store/network/connectivitySlice';
import { useAppSelector } from './useStore';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
