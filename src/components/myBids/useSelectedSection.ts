import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { TabScreenProps } from '../../navigation/types';
import type { MyBidCounts, MyBidsSection } from '../../services/generatedApi';
import { getDefaultSection } from './sections';

/**
 * Selects the default section on a tab press from another tab or from an empty section.
 * A change of counts or a return from an auction keeps the selection.
 */
export function useSelectedSection(
  counts: MyBidCounts,
): [MyBidsSection, (section: MyBidsSection) => void] {
  const navigation = useNavigation<TabScreenProps<'MyBids'>['navigation']>();
  const [section, setSection] = useState(getDefaultSection(counts));

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (!navigation.isFocused() || counts[section] === 0) {
          setSection(getDefaultSection(counts));
        }
      }),
    [counts, navigation, section],
  );

  return [section, setSection];
}
