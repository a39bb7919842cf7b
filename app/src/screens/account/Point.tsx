import type { ReactNode } from 'react';
import { Icon, type IconName } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface Props {
  icon: IconName;
  urgent?: boolean;
  children: ReactNode;
}

/** One thing to know, with a picture beside it. */
export function Point({ icon, urgent, children }: Props): ReactNode {
  return (
    <Row gap={12} style={{ alignItems: 'flex-start' }}>
      <Icon name={icon} size={20} tone={urgent ? 'urgent' : 'accent'} />
      <Text variant="small">{children}</Text>
    </Row>
  );
}
