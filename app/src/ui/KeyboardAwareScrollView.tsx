import { createContext, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';

/** Keeps the hint or error message below the input visible too. */
const INPUT_BOTTOM_MARGIN = 32;

/** A `TextField` stores its input in this ref while it has focus. */
export const FocusedInputContext = createContext<RefObject<HostInstance | null> | null>(null);

/**
 * Scrolls the focused input into view when `KeyboardAvoidingView` shrinks the viewport, or when the
 * content grows. React Native's iOS scroll view does neither by default.
 */
export function KeyboardAwareScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedInputRef = useRef<HostInstance>(null);
  const scrollOffsetRef = useRef(0);

  const scrollToFocusedInput = (): void => {
    const input = focusedInputRef.current?.getBoundingClientRect();
    if (!input) return;
    const viewport = scrollViewRef.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!viewport) return;
    // An input that is taller than the viewport is aligned by its top edge.
    const distance = Math.min(
      input.bottom + INPUT_BOTTOM_MARGIN - viewport.bottom,
      input.top - viewport.top,
    );
    if (distance > 0) {
      scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + distance, animated: false });
    }
  };

  return (
    <FocusedInputContext value={focusedInputRef}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        onLayout={scrollToFocusedInput}
        onContentSizeChange={scrollToFocusedInput}
        {...props}
      />
    </FocusedInputContext>
  );
}
