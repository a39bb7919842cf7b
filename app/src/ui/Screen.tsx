import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Text } from './Text';
import { GUTTER, useTheme } from './theme';

interface Props {
  title?: string;
  onBack?: () => void;
  /** Opposite the title. */
  action?: ReactNode;
  /** The main action. It stays within a thumb's reach, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls and pads itself, such as a list. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Owns the safe areas, the keyboard and scrolling, so that no screen has to. */
export function Screen({
  title,
  onBack,
  action,
  footer,
  scrolls = true,
  children,
}: Props): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = aboveTabs ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      // The keyboard's height includes the bottom inset, which the content already has as padding.
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1, backgroundColor: theme.background }}
    >
      <Column grow gap={0} style={{ paddingTop: insets.top + 8, paddingBottom: bottomInset }}>
        {(title !== undefined || onBack || action) && (
          <Row
            wrap
            spread
            style={{ minHeight: 56, rowGap: 0, paddingHorizontal: GUTTER, alignContent: 'center' }}
          >
            <Row gap={0} style={{ flexShrink: 1 }}>
              {onBack && (
                <IconButton
                  label="Back"
                  icon="chevron-back"
                  onPress={onBack}
                  style={{ marginLeft: -16 }}
                />
              )}
              {title !== undefined && (
                <Text variant="title" style={onBack && { fontSize: 24, lineHeight: 30 }}>
                  {title}
                </Text>
              )}
            </Row>
            {action}
          </Row>
        )}
        {scrolls ? (
          <KeyboardAwareScrollView
            contentContainerStyle={{ flexGrow: 1, gap: 12, padding: GUTTER, paddingTop: 4 }}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <Column grow gap={0}>
            {children}
          </Column>
        )}
        {footer ? (
          <Column gap={8} style={{ paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 }}>
            {footer}
          </Column>
        ) : null}
      </Column>
    </KeyboardAvoidingView>
  );
}
