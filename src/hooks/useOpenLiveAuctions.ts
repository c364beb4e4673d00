import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the Auctions tab on its Live segment. */
export function useOpenLiveAuctions(): () => void {
  const navigation = useNavigation();

  return () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Auctions', params: { segment: 'live' } },
      { pop: true },
    );
}
