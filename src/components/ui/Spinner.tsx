import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { getForegroundColor, type ForegroundTone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
  tone?: ForegroundTone;
}

export function Spinner({
  label,
  size,
  tone = 'brand',
}: SpinnerProps): ReactElement {
  const theme = useTheme();

  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      size={size}
      color={getForegroundColor(theme, tone)}
    />
  );
}
