import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBadge } from '../components/ui/CountBadge';
import { Icon, type IconName } from '../components/ui/Icon';
import { PressableScale } from '../components/ui/PressableScale';
import { Text } from '../components/ui/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Operator: 'shield-account-outline',
  Auctions: 'motorbike',
  MyBids: 'gavel',
  Wallet: 'wallet-outline',
  Profile: 'account-outline',
};

interface TabBarItemProps {
  routeName: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  /** What a screen reader says while badgeCount is above zero. */
  labelWithBadge?: string;
  onPress: () => void;
}

export function TabBarItem({
  routeName,
  isSelected,
  badgeCount,
  labelWithBadge,
  onPress,
}: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`tabs.${routeName}`);
  const tone = isSelected ? 'brand' : 'muted';

  return (
    <PressableScale
      role="tab"
      aria-label={badgeCount > 0 ? labelWithBadge : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
        <Icon name={TAB_ICONS[routeName]} size={24} tone={tone} />
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semiBold' : 'medium'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ radii, tones }) => ({
  item: { flex: 1, alignItems: 'center', gap: 2 },
  iconFrame: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIconFrame: {
    borderRadius: radii.thumbnail,
    backgroundColor: tones.brand.background,
  },
  badge: { position: 'absolute', top: -2, left: 32 },
}));
