import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { BackHeader } from '../common/BackHeader';
import { LightStatusBar } from '../common/ThemedStatusBar';
import { BottomBar } from '../ui/BottomBar';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

interface PartnerFormLayoutProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A brand-coloured header, a form card that overlaps it, and a fixed footer. */
export function PartnerFormLayout({
  title,
  subtitle,
  footer,
  children,
}: PartnerFormLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top };

  return (
    <Screen hasTopInset={false}>
      <LightStatusBar />
      <View style={[styles.header, insetStyle]}>
        <BackHeader title={title} subtitle={subtitle} isOnFill />
      </View>
      {/* A bounce would open a gap between the header and its rounded edge. */}
      <ScrollContent bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.headerEdge} />
        <Card gap="lg">{children}</Card>
      </ScrollContent>
      <BottomBar>{footer}</BottomBar>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  header: { backgroundColor: colors.brand },
  headerEdge: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 2 * radii.sheet,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.brand,
  },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
}));
