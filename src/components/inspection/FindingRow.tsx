import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuctionDetail } from '../../services/generatedApi';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextLink } from '../ui/TextLink';
import { FindingBadge } from './FindingBadge';
import type { Finding } from './inspectionFindings';

interface FindingRowProps {
  auction: AuctionDetail;
  finding: Finding;
}

export function FindingRow({
  auction,
  finding,
}: FindingRowProps): ReactElement {
  const { t } = useTranslation('inspection');
  const navigation = useNavigation();
  const photo = auction.vehicle.media.find(({ id }) => id === finding.mediaId);

  return (
    <Row gap="md">
      <Column flex={1} align="flex-start">
        <Text weight="medium">{finding.label}</Text>
        {finding.note ? (
          <Text variant="small" tone="muted">
            {finding.note}
          </Text>
        ) : null}
        {photo && (
          <TextLink
            variant="label"
            label={t('seePhoto')}
            aria-label={t('seePhotoOf', { part: finding.label })}
            onPress={() =>
              navigation.navigate('MediaViewer', {
                auctionId: auction.id,
                mediaId: photo.id,
              })
            }
          />
        )}
      </Column>
      <FindingBadge finding={finding} />
    </Row>
  );
}
