import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LabelLinkScreen } from '@/ui/scan/LabelLinkScreen';

export default function LabelLinkRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <LabelLinkScreen token={token} />;
}
