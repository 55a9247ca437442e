import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewSessionScreen } from '../../../src/screens/NewSessionScreen';

export default function NewSessionRoute(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return <NewSessionScreen projectId={projectId} />;
}
