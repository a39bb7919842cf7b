import { reaction } from 'mobx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { AlwaysDark, GUTTER, radius, useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useCore } from '../context';

const render: ToastConfig[string] = (toast) => (
  <AlwaysDark value>{toast.isVisible && <Message {...toast} />}</AlwaysDark>
);

export function Toasts(): ReactNode {
  const { notices } = useCore();
  const insets = useSafeAreaInsets();
  useEffect(
    () =>
      reaction(
        () => notices.latest,
        (notice) => {
          if (notice)
            Toast.show({
              type: notice.tone,
              text1: notice.text,
              visibilityTime: 2500 + 50 * notice.text.length,
            });
        },
      ),
    [notices],
  );
  // It takes no touches, so it is never in the way of what it floats over.
  return (
    <View style={{ position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' }}>
      <Toast
        config={{ info: render, problem: render }}
        position="bottom"
        bottomOffset={insets.bottom + 148}
        swipeable={false}
        type="info"
      />
    </View>
  );
}

function Message({ type, text1 = '' }: ToastConfigParams<unknown>): ReactNode {
  const theme = useTheme();
  useAnnouncement(text1);
  return (
    <Row
      role="alert"
      style={{
        flexShrink: 1,
        marginHorizontal: GUTTER,
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: radius.field,
        backgroundColor: theme.line,
        pointerEvents: 'none',
      }}
    >
      {type === 'problem' && <Icon name="alert-circle" tone="urgent" />}
      <Text variant="small">{text1}</Text>
    </Row>
  );
}
