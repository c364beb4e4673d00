import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_NAME_LENGTH } from '../../config/textLimits';
import { spacing } from '../../theme/tokens';
import { SearchField } from '../ui/SearchField';

interface QueueSearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function QueueSearchField(props: QueueSearchFieldProps): ReactElement {
  const { t } = useTranslation('operator');

  return (
    <View style={styles.search}>
      <SearchField
        clearLabel={t('clearSearch')}
        maxLength={MAXIMUM_NAME_LENGTH}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.md },
});
