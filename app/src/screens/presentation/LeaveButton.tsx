import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { overlay, radius, useTheme } from '../../ui/theme';
import type { LongPress } from './useLongPress';

interface Props {
  hold: LongPress;
  onLeave: () => void;
}

/** A tap does nothing. A keyboard holds Enter or Space, and a screen reader has an action of its own. */
export function LeaveButton({ hold, onLeave }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Tap
      {...hold.handlers}
      label="Hold to leave"
      accessibilityActions={[{ name: 'leave', label: 'Leave presentation' }]}
      onAccessibilityAction={onLeave}
      style={{
        paddingHorizontal: 16,
        borderRadius: radius.round,
        borderWidth: 1,
        borderColor: theme.line,
        overflow: 'hidden',
        backgroundColor: overlay.fill,
      }}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {
            backgroundColor: `${theme.accent}66`,
            transformOrigin: 'left',
            transform: [{ scaleX: hold.progress }],
          },
        ]}
      />
      <Row gap={6}>
        <Icon name="lock-closed-outline" size={16} />
        <Text variant="label" selectable={false} maxFontSizeMultiplier={1.3}>
          Hold to leave
        </Text>
      </Row>
    </Tap>
  );
}
