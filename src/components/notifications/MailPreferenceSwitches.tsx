import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../../services/api';
import type { MailPreferences } from '../../services/generatedApi';
import { ErrorBanner } from '../common/ErrorBanner';
import { Column } from '../ui/Column';
import { Divider } from '../ui/Divider';
import { SwitchRow } from '../ui/SwitchRow';

type MailCategory = keyof MailPreferences;

export const MAIL_CATEGORIES: MailCategory[] = [
  'outbid',
  'watchlist',
  'results',
  'wallet',
];

interface MailPreferenceSwitchesProps {
  savedPreferences: MailPreferences;
}

/** A switch moves at once, and moves back if its request fails. */
export function MailPreferenceSwitches({
  savedPreferences,
}: MailPreferenceSwitchesProps): ReactElement {
  const { t } = useTranslation('notifications');
  const [savePreferences, { error }] = api.useSetMailPreferencesMutation();
  const [editedPreferences, setEditedPreferences] = useState<MailPreferences>();
  const preferences = error
    ? savedPreferences
    : (editedPreferences ?? savedPreferences);

  function setCategory(category: MailCategory, isEnabled: boolean): void {
    const mailPreferences = { ...preferences, [category]: isEnabled };
    setEditedPreferences(mailPreferences);
    void savePreferences({ mailPreferences });
  }

  return (
    <>
      <ErrorBanner error={error} />
      <Column gap="xs">
        {MAIL_CATEGORIES.map(category => (
          <Fragment key={category}>
            <SwitchRow
              label={t(`mail.${category}.label`)}
              description={t(`mail.${category}.description`)}
              value={preferences[category]}
              onValueChange={isEnabled => setCategory(category, isEnabled)}
            />
            <Divider />
          </Fragment>
        ))}
      </Column>
    </>
  );
}
