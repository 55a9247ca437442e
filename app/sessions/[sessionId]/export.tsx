import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportScreen } from '../../../src/screens/ExportScreen';

export default function ExportRoute(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <ExportScreen sessionId={sessionId} />;
}
