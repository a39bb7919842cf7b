import { useEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { useOutOfSight } from './Layer';
import { Column, Row } from './layout';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Text } from './Text';
import { GUTTER, overlay, useTheme } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A dialog at the foot of the screen, open for as long as it is rendered. The lock and the app switcher
 * unmount its children, so keep typed text in the component that renders it. iOS shows one at a time.
 */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  // `KeyboardAvoidingView` ignores a keyboard that was shown before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  if (useOutOfSight()) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{ flex: 1, backgroundColor: overlay.scrim }}
      >
        <View
          style={{ flex: 1, minHeight: insets.top + 24 }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <Column
          gap={0}
          onAccessibilityEscape={onClose}
          style={{
            flexShrink: 1,
            paddingTop: 12,
            paddingBottom: insets.bottom + 12,
            borderTopLeftRadius: 24,
            borderTopRightRadius: 24,
            backgroundColor: theme.dark ? theme.surface : theme.background,
          }}
        >
          <Row spread style={{ paddingLeft: GUTTER, paddingRight: 4 }}>
            <Text variant="heading">{title}</Text>
            <IconButton label="Close" icon="close" tone="muted" onPress={onClose} />
          </Row>
          <KeyboardAwareScrollView
            style={{ flexGrow: 0 }}
            contentContainerStyle={{ gap: 12, paddingHorizontal: GUTTER, paddingVertical: 4 }}
          >
            {children}
          </KeyboardAwareScrollView>
          {footer ? (
            <Column gap={4} style={{ paddingHorizontal: GUTTER, paddingTop: 16 }}>
              {footer}
            </Column>
          ) : null}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}
