import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';

export function EmergencyLine(): ReactNode {
  return <Text>If you are in danger, contact your local emergency services.</Text>;
}
