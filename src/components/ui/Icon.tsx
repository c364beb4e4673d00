import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { getForegroundColor, type ForegroundTone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
  /** A theme colour that overrides `tone`. */
  color?: string;
}

export function Icon({
  name,
  size = 20,
  tone = 'neutral',
  color,
}: IconProps): ReactElement {
  const theme = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getForegroundColor(theme, tone)}
    />
  );
}
