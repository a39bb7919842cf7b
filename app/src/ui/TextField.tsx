import { useContext, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { lengthOf } from '../core/diary/text';
import { FocusedInputContext } from './KeyboardAwareScrollView';
import { useIsCovered } from './Layer';
import { Column, Row } from './layout';
import { Problem } from './Problem';
import { Text } from './Text';
import { radius, TOUCH, typography, useTheme } from './theme';

/** Longer text scrolls inside its field, so that the line being typed stays above the keyboard. */
const MAX_MULTILINE_HEIGHT = 192;

interface Props extends Omit<TextInputProps, 'maxLength'> {
  ref?: Ref<TextInput>;
  /** The spoken name. It is shown above the field unless a placeholder stands for it. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. Text that is already longer, from a merge or an import, is never cut. */
  limit?: number;
  hint?: string;
  error?: string | null;
  /** Inside the frame, around the text. */
  before?: ReactNode;
  after?: ReactNode;
}

export function TextField({
  label,
  value,
  onChangeText,
  limit = Infinity,
  hint,
  error,
  before,
  after,
  style,
  ...props
}: Props): ReactNode {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const focusedInputRef = useContext(FocusedInputContext);
  const isCovered = useIsCovered();
  const length = lengthOf(value);
  const borderColor = error ? theme.urgent : focused ? theme.accent : theme.inputBorder;

  return (
    <Column gap={4}>
      {props.placeholder === undefined && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <Row
        wrap
        style={{
          rowGap: 0,
          paddingLeft: 14,
          paddingRight: after ? 0 : 14,
          borderRadius: radius.field,
          borderWidth: 1,
          borderColor,
          outlineColor: borderColor,
          outlineStyle: 'solid',
          outlineWidth: focused ? 1 : 0,
          backgroundColor: theme.surface,
        }}
      >
        {before}
        <TextInput
          aria-label={label}
          autoComplete="off"
          placeholderTextColor={theme.muted}
          selectionColor={theme.accent}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          {...props}
          readOnly={props.readOnly || isCovered}
          value={value}
          onChangeText={(typed) => onChangeText(within(Math.max(limit, length), value, typed))}
          onFocus={(event) => {
            setFocused(true);
            if (focusedInputRef) focusedInputRef.current = event.currentTarget;
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            if (focusedInputRef?.current === event.currentTarget) focusedInputRef.current = null;
            props.onBlur?.(event);
          }}
          style={[
            typography.body,
            {
              flex: 1,
              minWidth: 96,
              minHeight: TOUCH,
              color: theme.text,
              outlineWidth: 0,
              outlineStyle: 'solid',
            },
            // iOS sets a single line too low when it is given a line height.
            props.multiline
              ? {
                  minHeight: 96,
                  maxHeight: MAX_MULTILINE_HEIGHT,
                  paddingVertical: 12,
                  verticalAlign: 'top',
                }
              : { lineHeight: undefined },
            style,
          ]}
        />
        {after}
      </Row>
      <Problem>{error}</Problem>
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
      {length >= limit * 0.9 && (
        <Text
          variant="caption"
          tone="muted"
          aria-live="polite"
        >{`${length} of ${limit} characters`}</Text>
      )}
    </Column>
  );
}

/** Shortens what was just inserted, and never the text that was already after it. */
function within(limit: number, before: string, typed: string): string {
  const [old, next] = [Array.from(before), Array.from(typed)];
  if (next.length <= limit) return typed;
  let start = 0;
  while (start < old.length && old[start] === next[start]) start++;
  let tail = 0;
  while (tail < old.length - start && old.at(-1 - tail) === next.at(-1 - tail)) tail++;
  return [...next.slice(0, limit - tail), ...next.slice(next.length - tail)].join('');
}
