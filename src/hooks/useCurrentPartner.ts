import type { PartnerProfile } from '../services/generatedApi';
import { selectPartner } from '../store/session/accountSlice';
import { useAppSelector } from './useStore';

/** Returns the signed-in partner or operator. */
export function useCurrentPartner(): PartnerProfile {
  const partner = useAppSelector(selectPartner);
  if (partner === null) {
    throw new Error('useCurrentPartner must be called on a signed-in screen');
  }
  return partner;
}
