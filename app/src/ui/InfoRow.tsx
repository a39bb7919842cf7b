import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  urgent?: boolean;
  children: ReactNode;
}

/** A short paragraph with a leading icon. */
export function InfoRow({ icon, urgent, children }: Props): ReactNode {
  return (
    <Row gap={12} style={{ alignItems: 'flex-start' }}>
      <Icon name={icon} size={20} tone={urgent ? 'urgent' : 'accent'} />
      <Text variant="small">{children}</Text>
    </Row>
  );
}
