import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useTheme } from './theme';

export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'urgent';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  centered?: boolean;
}

/** Headings start large, so they grow less with the phone's text size. */
const headings: Partial<Record<keyof typeof typography, TextProps & { 'aria-level': number }>> = {
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.3 },
  heading: { role: 'heading', 'aria-level': 2, maxFontSizeMultiplier: 1.7 },
};

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <NativeText
      {...headings[variant]}
      {...props}
      style={[
        typography[variant],
        { color: theme[tone], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
