import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectThemePreference,
  themePreferenceChanged,
} from '../../store/ui/appearanceSlice';
import type { ThemePreference } from '../../theme/ThemeProvider';
import { BottomSheet } from '../ui/BottomSheet';
import { MenuRow } from '../ui/MenuRow';
import { Row } from '../ui/Row';
import { AppearanceOption } from './AppearanceOption';

const OPTIONS = [
  { preference: 'system', icon: 'cellphone' },
  { preference: 'light', icon: 'white-balance-sunny' },
  { preference: 'dark', icon: 'weather-night' },
] as const;

/** A menu row that opens the sheet of theme choices. */
export function AppearanceRow(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const dispatch = useAppDispatch();
  const selectedPreference = useAppSelector(selectThemePreference);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectPreference(preference: ThemePreference): void {
    dispatch(themePreferenceChanged(preference));
    setIsSheetVisible(false);
  }

  return (
    <>
      <MenuRow
        icon="theme-light-dark"
        label={t('appearance.title')}
        value={t(`appearance.${selectedPreference}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('appearance.title')}
        subtitle={t('appearance.subtitle')}
        closeLabel={t('common:actions.close')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Row role="radiogroup" gap="sm">
          {OPTIONS.map(({ preference, icon }) => (
            <AppearanceOption
              key={preference}
              icon={icon}
              label={t(`appearance.${preference}`)}
              isSelected={preference === selectedPreference}
              onPress={() => selectPreference(preference)}
            />
          ))}
        </Row>
      </BottomSheet>
    </>
  );
}
