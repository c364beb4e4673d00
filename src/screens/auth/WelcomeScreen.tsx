import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import welcomePicture from '../../../assets/images/welcome.jpg';
import { BrandLogo } from '../../components/auth/BrandLogo';
import { FooterActions } from '../../components/auth/FooterActions';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Column';
import { IconRow } from '../../components/ui/IconRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Text } from '../../components/ui/Text';
import type { RootScreenProps } from '../../navigation/types';
import { radii, spacing } from '../../theme/tokens';
import { useIsShortWindow } from '../../theme/useIsShortWindow';

const BENEFITS = [
  { name: 'verified', icon: 'check-decagram-outline' },
  { name: 'extension', icon: 'timer-outline' },
  { name: 'deposit', icon: 'lock-open-outline' },
] as const;

export function WelcomeScreen({
  navigation,
}: RootScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const isShortWindow = useIsShortWindow();

  return (
    <Screen>
      <ScrollContent
        gap={isShortWindow ? 'md' : 'xl'}
        gutter="xxl"
        contentContainerStyle={styles.content}
      >
        <BrandLogo />
        <View
          style={[
            styles.pictureFrame,
            isShortWindow && styles.shortPictureFrame,
          ]}
        >
          <Image
            source={welcomePicture}
            aria-label={t('welcome.pictureLabel')}
            style={styles.picture}
          />
        </View>
        <Text role="heading" variant={isShortWindow ? 'title' : 'display'}>
          {t('welcome.title')}
        </Text>
        <Column gap="md">
          {BENEFITS.map(({ name, icon }) => (
            <IconRow
              key={name}
              icon={icon}
              iconSize="small"
              title={t(`welcome.${name}.title`)}
              description={t(`welcome.${name}.description`)}
            />
          ))}
        </Column>
      </ScrollContent>
      <FooterActions>
        <Button
          label={t('signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          label={t('register')}
          variant="secondary"
          onPress={() => navigation.navigate('Register')}
        />
      </FooterActions>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingBottom: spacing.md },
  pictureFrame: {
    aspectRatio: 4 / 3,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  shortPictureFrame: { aspectRatio: 2, borderRadius: radii.card },
  picture: { width: '100%', height: '100%' },
});
