import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from './useStore';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
