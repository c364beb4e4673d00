import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

interface FieldFrameProps {
  isHighlighted: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The bordered box of an input. */
export function FieldFrame({
  isHighlighted,
  isInvalid = false,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.frame,
        isHighlighted && styles.highlighted,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the content.
  highlighted: {
    borderColor: colors.brand,
    boxShadow: `inset 0 0 0 1px ${colors.brand}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `inset 0 0 0 1px ${colors.danger}`,
  },
}));
