import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AuctionDetail } from '../../services/generatedApi';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { sizes, spacing } from '../../theme/tokens';
import { WatchButton } from '../auctions/WatchButton';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

/** Excludes the top inset. */
export const HEADER_HEIGHT = spacing.xs + sizes.touchTarget + spacing.sm;
const FADE_TIMING = { duration: 150 };

interface AuctionDetailHeaderProps {
  /** Undefined until the auction has loaded. */
  auction?: AuctionDetail;
  /** False leaves only the buttons, which float over the carousel. */
  isOpaque?: boolean;
}

export function AuctionDetailHeader({
  auction,
  isOpaque = false,
}: AuctionDetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top + spacing.xs };
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, FADE_TIMING),
  }));
  const buttonVariant = isOpaque ? 'muted' : 'floating';

  return (
    <Row
      gap="md"
      style={[styles.header, insetStyle, !isOpaque && styles.passThrough]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.background, fadeStyle]}
      />
      <IconButton
        icon="arrow-left"
        variant={buttonVariant}
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <Animated.View style={[styles.title, fadeStyle]}>
        {isOpaque && (
          <Text variant="heading" numberOfLines={1}>
            {auction?.vehicle.model}
          </Text>
        )}
      </Animated.View>
      {auction && (auction.closedAt === null || auction.isWatched) && (
        <WatchButton auction={auction} variant={buttonVariant} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingBottom: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
  passThrough: { pointerEvents: 'box-none' },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  title: { flex: 1, pointerEvents: 'none' },
}));
