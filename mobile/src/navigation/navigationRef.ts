import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Lets the alert layer, which is outside the navigator, open a route. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
