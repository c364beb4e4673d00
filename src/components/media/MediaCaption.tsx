import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Inspection, MediaItem } from '../../services/generatedApi';
import { sizes, spacing } from '../../theme/tokens';
import { getConditionFindings } from '../inspection/inspectionFindings';
import { Column } from '../ui/Column';
import { Text } from '../ui/Text';

interface MediaCaptionProps {
  item: MediaItem;
  title: string;
  inspection: Inspection;
}

/** Shows a video's length, or the inspection findings that refer to a photo. */
export function MediaCaption({
  item,
  title,
  inspection,
}: MediaCaptionProps): ReactElement {
  const { t } = useTranslation('media');

  function getDescription(): string {
    if (item.durationSec !== null) {
      return t('duration', { count: item.durationSec });
    }
    const findingTexts = getConditionFindings(inspection)
      .filter(({ mediaId }) => mediaId === item.id)
      .map(({ label, result, note }) => `${label}: ${note ?? result}`);
    return findingTexts.length > 0 ? findingTexts.join(' · ') : t('zoomHint');
  }

  return (
    <Column style={styles.caption}>
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      <Text variant="small" tone="muted" align="center" numberOfLines={3}>
        {getDescription()}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { paddingVertical: spacing.md, paddingHorizontal: sizes.gutter },
});
