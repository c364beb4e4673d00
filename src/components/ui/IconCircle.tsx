import type { ReactElement } from 'react';

import type { Tone } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';

const DIMENSIONS = {
  small: { diameter: 34, iconSize: 18 },
  medium: { diameter: 40, iconSize: 20 },
  large: { diameter: 48, iconSize: 24 },
  extraLarge: { diameter: 104, iconSize: 48 },
};

export type IconCircleSize = keyof typeof DIMENSIONS;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: IconCircleSize;
}

export function IconCircle({
  icon,
  tone = 'brand',
  size = 'medium',
}: IconCircleProps): ReactElement {
  const { radii, tones } = useTheme();
  const { diameter, iconSize } = DIMENSIONS[size];
  const circleStyle = {
    width: diameter,
    height: diameter,
    borderRadius: radii.pill,
    backgroundColor: tones[tone].background,
  };

  return (
    <Column align="center" justify="center" style={circleStyle}>
      <Icon name={icon} size={iconSize} tone={tone} />
    </Column>
  );
}
