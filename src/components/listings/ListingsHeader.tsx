import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAXIMUM_NAME_LENGTH } from '../../config/textLimits';
import { spacing } from '../../theme/tokens';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { DraftReminder } from './DraftReminder';

interface ListingsHeaderProps {
  searchText: string;
  allOperators: boolean;
  onSearchTextChange: (searchText: string) => void;
  onAllOperatorsChange: (allOperators: boolean) => void;
}

export function ListingsHeader({
  searchText,
  allOperators,
  onSearchTextChange,
  onAllOperatorsChange,
}: ListingsHeaderProps): ReactElement {
  const { t } = useTranslation('listing');
  const scope = allOperators ? 'all' : 'own';

  return (
    <Column gap="md" style={styles.filters}>
      <DraftReminder />
      <SearchField
        label={t('list.search')}
        placeholder={t('list.searchPlaceholder')}
        clearLabel={t('list.clearSearch')}
        maxLength={MAXIMUM_NAME_LENGTH}
        value={searchText}
        onChangeText={onSearchTextChange}
      />
      <Row justify="space-between" gap="sm" wrap>
        <Text variant="small" tone="muted">
          {t(`list.scopes.${scope}.title`)}
        </Text>
        <TextLink
          variant="label"
          label={t(`list.scopes.${scope}.toggle`)}
          onPress={() => onAllOperatorsChange(!allOperators)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing.md },
});
