import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditSessionScreen } from '../../../src/screens/EditSessionScreen';

export default function EditSessionRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <EditSessionScreen sessionId={sessionId} />;
}
