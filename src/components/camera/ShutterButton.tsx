import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { PressableScale } from '../ui/PressableScale';

interface ShutterButtonProps {
  appearance: 'photo' | 'video' | 'stop';
  label: string;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  appearance,
  label,
  disabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.ring, disabled && styles.disabled]}
    >
      <View style={[styles.center, styles[appearance]]} />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.onFill,
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
  center: { width: 60, aspectRatio: 1, borderRadius: radii.pill },
  photo: { backgroundColor: colors.onFill },
  video: { backgroundColor: colors.danger },
  stop: {
    width: 30,
    borderRadius: radii.small,
    backgroundColor: colors.danger,
  },
}));
