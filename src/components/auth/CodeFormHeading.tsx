import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';

interface CodeFormHeadingProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeFormHeading({
  email,
  onChangeEmail,
}: CodeFormHeadingProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {t('code.title')}
      </Text>
      <View>
        <Text variant="bodyLarge" tone="muted">
          {t('code.description')}
        </Text>
        <Row wrap>
          <Text variant="subheading" style={styles.email}>
            {email}
          </Text>
          <TextLink
            label={t('code.change')}
            aria-label={t('code.changeLabel')}
            variant="subheading"
            onPress={onChangeEmail}
          />
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  email: { maxWidth: '100%', marginRight: spacing.md },
});
