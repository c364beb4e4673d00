import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';
import { TabBarItem } from './TabBarItem';
import type { TabParamList } from './types';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const insetStyle = { paddingBottom: Math.max(insets.bottom, spacing.sm) };

  function handleTabPress({ key, name, params }: Route<string>): void {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name, params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, insetStyle]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        return (
          <TabBarItem
            key={route.key}
            routeName={route.name as keyof TabParamList}
            isSelected={index === state.index}
            badgeCount={Number(options?.tabBarBadge ?? 0)}
            labelWithBadge={options?.tabBarAccessibilityLabel}
            onPress={() => handleTabPress(route)}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 10,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
