import { useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Confirm } from '../../ui/Confirm';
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

/** A tap does nothing. A keyboard or a screen reader, which may have no way to hold, is asked instead. */
export function LeaveButton({ hold, onLeave }: Props): ReactNode {
  const theme = useTheme();
  const touched = useRef(false);
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Tap
        label="Hold to leave"
        onPressIn={({ nativeEvent }) => {
          touched.current = !('key' in nativeEvent);
          hold.setHeld(touched.current);
        }}
        onPressOut={() => hold.setHeld(false)}
        onPress={() => {
          setAsking(!touched.current);
          touched.current = false;
        }}
        onAccessibilityTap={() => setAsking(true)}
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
      {asking && (
        <Confirm
          title="Leave the presentation?"
          message="The diary will be on screen again."
          confirmLabel="Leave"
          onConfirm={() => {
            setAsking(false);
            onLeave();
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
