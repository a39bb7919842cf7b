import { reaction } from 'mobx';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { Notice } from '../../core/Notices';
import { Icon } from '../../ui/Icon';
import { useOutOfSight } from '../../ui/Layer';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { AlwaysDark, GUTTER, radius, useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useReducedMotion } from '../../ui/useReducedMotion';
import { useCore } from '../context';

const render: ToastConfig[string] = (toast) => (
  <AlwaysDark value>{toast.isVisible && <Message {...toast} />}</AlwaysDark>
);

function showToast({ tone, text }: Notice): void {
  Toast.show({ type: tone, text1: text, visibilityTime: 2500 + 50 * text.length });
}

/** Renders nothing while `covered`. An error raised then, or in the background, is shown afterwards. */
export function Toasts({ covered }: { covered: boolean }): ReactNode {
  const { notices } = useCore();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const isHidden = useOutOfSight() || covered;
  const deferredNoticeRef = useRef<Notice>(null);

  useEffect(
    () =>
      reaction(
        () => notices.latest,
        (notice) => {
          if (!notice) return;
          if (isHidden && notice.tone === 'problem') deferredNoticeRef.current = notice;
          else showToast(notice);
        },
      ),
    [notices, isHidden],
  );
  useEffect(() => {
    if (isHidden || !deferredNoticeRef.current) return;
    showToast(deferredNoticeRef.current);
    deferredNoticeRef.current = null;
  }, [isHidden]);

  if (covered) return null;
  // It takes no touches, so it is never in the way of what it floats over.
  return (
    <View style={{ position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' }}>
      <Toast
        config={{ info: render, problem: render }}
        position="bottom"
        bottomOffset={insets.bottom + 148}
        swipeable={false}
        animationConfig={{ type: 'timing', duration: reducedMotion ? 0 : 220 }}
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
