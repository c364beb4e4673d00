import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PartnerContact } from '../../services/generatedApi';
import { ContactRows } from '../queues/ContactRows';
import { SummaryPanel } from '../ui/SummaryPanel';

interface RequestPanelProps {
  partner: PartnerContact;
  children: ReactNode;
}

/** A request's detail rows, followed by the partner's contact details. */
export function RequestPanel({
  partner,
  children,
}: RequestPanelProps): ReactElement {
  return (
    <>
      <SummaryPanel>{children}</SummaryPanel>
      {!partner.isErased && (
        <View style={styles.contact}>
          <ContactRows partner={partner} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the rows with those of SummaryPanel.
  contact: { gap: 6, paddingHorizontal: 14 },
});
