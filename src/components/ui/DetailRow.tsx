import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ForegroundTone } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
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

/** A `value` that does not fit beside `label` takes its own line, so no number is split. */
export function DetailRow({
  label,
  value,
  valueTone,
  isTotal = false,
  selectable,
}: DetailRowProps): ReactElement {
  return (
    <Row accessible align="baseline" wrap>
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
  label: { maxWidth: '56%', marginRight: spacing.md },
  value: { flexGrow: 1, maxWidth: '100%' },
});
