import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from '../../hooks/time/useCountdown';
import { useGetServerTime } from '../../hooks/time/useServerTime';
import { api } from '../../services/api';
import { formatCountdown } from '../../utils/format/formatDuration';
import { ErrorBanner } from '../common/ErrorBanner';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

/** The server's minimum time between two codes for one address. */
const RESEND_INTERVAL_MS = 30_000;

interface ResendCodeLinkProps {
  email: string;
  onResend: () => void;
}

export function ResendCodeLink({
  email,
  onResend,
}: ResendCodeLinkProps): ReactElement {
  const { t } = useTranslation('auth');
  const getServerTime = useGetServerTime();
  const [sentAtMs, setSentAtMs] = useState(getServerTime);
  // The countdown's clock can be up to a second behind sentAtMs.
  const remainingMs = Math.min(
    useCountdown(sentAtMs + RESEND_INTERVAL_MS),
    RESEND_INTERVAL_MS,
  );
  const [requestCode, { error, isLoading, isSuccess }] =
    api.useRequestCodeMutation();

  async function resendCode(): Promise<void> {
    onResend();
    const result = await requestCode({ codeRequest: { email } });
    if (!result.error) {
      setSentAtMs(getServerTime());
    }
  }

  return (
    <Column gap="xl">
      {remainingMs > 0 ? (
        <Text tone="muted" align="center" isTabular>
          {t('code.resendCountdown', {
            countdown: formatCountdown(remainingMs),
          })}
        </Text>
      ) : (
        <TextLink
          label={t('code.resend')}
          disabled={isLoading}
          onPress={resendCode}
        />
      )}
      {isSuccess && <Banner tone="positive" message={t('code.resent')} />}
      <ErrorBanner error={error} />
    </Column>
  );
}
