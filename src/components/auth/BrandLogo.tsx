import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { Column } from '../ui/Column';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export function BrandLogo(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row gap="md">
      <Column align="center" justify="center" style={styles.mark}>
        <Icon name="gavel" size={24} tone="onFill" />
      </Column>
      <Text variant="heading">{t('appName')}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  mark: {
    width: 44,
    height: 44,
    borderRadius: radii.field,
    backgroundColor: colors.brand,
  },
}));
