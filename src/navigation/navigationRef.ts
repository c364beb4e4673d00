import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** For code outside the navigators. A screen uses its navigation prop. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
