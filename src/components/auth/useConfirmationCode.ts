import {
  useGetServerTime,
  useServerTimeSelector,
} from '../../hooks/time/useServerTime';
import { useCurrentPartner } from '../../hooks/useCurrentPartner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  confirmationCodeSent,
  selectCodeSentAtMs,
} from '../../store/session/confirmationCodeSlice';

const CODE_LIFETIME_MS = 10 * 60_000;

interface ConfirmationCode {
  hasValidCode: boolean;
  recordCodeSent: () => void;
}

/** Tracks the code in the partner's inbox, which a new code would invalidate. */
export function useConfirmationCode(): ConfirmationCode {
  const dispatch = useAppDispatch();
  const getServerTime = useGetServerTime();
  const { createdAt } = useCurrentPartner();
  // Registration sends the first code.
  const sentAtMs = useAppSelector(selectCodeSentAtMs) ?? Date.parse(createdAt);
  const hasValidCode = useServerTimeSelector(
    nowMs => nowMs < sentAtMs + CODE_LIFETIME_MS,
  );

  return {
    hasValidCode,
    recordCodeSent: () => dispatch(confirmationCodeSent(getServerTime())),
  };
}
