import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { getInitials } from '../../utils/text';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: 'regular' | 'large';
}

export function Avatar({ name, size = 'regular' }: AvatarProps): ReactElement {
  const styles = useStyles();
  const isLarge = size === 'large';

  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <Text
        variant={isLarge ? 'headline' : 'subheading'}
        tone={isLarge ? 'onFill' : 'brand'}
        weight="bold"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, tones }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  regular: { width: 44, height: 44, backgroundColor: tones.brand.background },
  large: { width: 60, height: 60, backgroundColor: colors.brand },
}));
