import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MarkerDetailScreen } from '../../src/screens/MarkerDetailScreen';

export default function MarkerDetailRoute(): ReactNode {
  const { markerId, focus } = useLocalSearchParams<{ markerId: string; focus?: string }>();
  return <MarkerDetailScreen markerId={markerId} shouldFocusNote={focus === 'note'} />;
}
