import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceContext';
import { toastShown } from '../store/ui/toastsSlice';
import { formatPhone } from '../utils/format/formatPhone';
import { useAppDispatch } from './useStore';

/** Returns a function that opens the dialler with a 10-digit Indian number. */
export function useCallPhone(): (phone: string) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { linking } = useDevice();

  return async phone => {
    if (!(await linking.openUrl(`tel:+91${phone}`))) {
      const title = t('callFailed', { phone: formatPhone(phone) });
      dispatch(toastShown({ tone: 'caution', title }));
    }
  };
}
