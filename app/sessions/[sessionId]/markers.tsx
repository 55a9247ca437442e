import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MarkersScreen } from '../../../src/screens/MarkersScreen';

export default function MarkersRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <MarkersScreen sessionId={sessionId} />;
}
