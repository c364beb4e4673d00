import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundTone } from '../../theme/themes';
import { Row } from './Row';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueTone?: ForegroundTone;
  /** Enlarges the row, for the total of a calculation. */
  isTotal?: boolean;
  /** Lets the user copy `value`. */
  selectable?: boolean;
}

export function DetailRow({
  label,
  value,
  valueTone,
  isTotal = false,
  selectable,
}: DetailRowProps): ReactElement {
  return (
    <Row accessible gap="md" align="baseline">
      <Text
        variant={isTotal ? 'bodyStrong' : 'body'}
        tone={isTotal ? 'neutral' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'headline' : 'bodyStrong'}
        tone={valueTone}
        align="right"
        selectable={selectable}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '56%' },
  value: { flex: 1, minWidth: 0 },
});
