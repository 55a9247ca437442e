import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DeletedMarkersScreen } from '../../../src/screens/DeletedMarkersScreen';

export default function DeletedMarkersRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <DeletedMarkersScreen sessionId={sessionId} />;
}
