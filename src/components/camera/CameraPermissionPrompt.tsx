import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../device/DeviceContext';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';
import type { CameraPermissionState } from './useCameraPermission';

export function CameraPermissionPrompt({
  status,
  requestAccess,
}: CameraPermissionState): ReactElement | null {
  const { t } = useTranslation('camera');
  const { linking } = useDevice();

  if (status === null || status === 'granted') {
    return null;
  }
  const action =
    status === 'denied'
      ? { label: t('permission.openSettings'), onPress: linking.openSettings }
      : { label: t('permission.allow'), onPress: requestAccess };

  return (
    <ScrollContent>
      <EmptyState
        icon="camera-outline"
        title={t('permission.title')}
        message={t('permission.message')}
        action={action}
      />
    </ScrollContent>
  );
}
