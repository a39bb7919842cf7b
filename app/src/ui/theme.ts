import { createContext, useContext } from 'react';
import { useColorScheme, type TextStyle } from 'react-native';
import type { Mood } from '../core/diary/mood';
import type { TagColor } from '../core/diary/Tags';

const light = {
  dark: false,
  background: '#F7F4EE',
  surface: '#FFFFFF',
  line: '#E4DFD4',
  inputBorder: '#D2CBBB',
  text: '#1F2A28',
  muted: '#5A6763',
  accent: '#1F6B5E',
  onAccent: '#FFFFFF',
  soft: '#E1EEE9',
  urgent: '#A63A2B',
  tags: {
    sage: { fill: '#E1EEE9', ink: '#1F6B5E' },
    sky: { fill: '#E0EAF5', ink: '#2F5A86' },
    sand: { fill: '#F5EBD3', ink: '#73561A' },
    lilac: { fill: '#EAE5F5', ink: '#594A8C' },
    rose: { fill: '#F7E4E2', ink: '#8E423F' },
    slate: { fill: '#E6E8E7', ink: '#47524F' },
  } satisfies Record<TagColor, unknown>,
};

export type Theme = typeof light;

const dark: Theme = {
  dark: true,
  background: '#121917',
  surface: '#1C2523',
  line: '#2C3835',
  inputBorder: '#4C5B57',
  text: '#ECEFEA',
  muted: '#A3B0AB',
  accent: '#7CCBB8',
  onAccent: '#0E1F1B',
  soft: '#203833',
  urgent: '#F2A08F',
  tags: {
    sage: { fill: '#203833', ink: '#7CCBB8' },
    sky: { fill: '#223345', ink: '#A3C4E8' },
    sand: { fill: '#3A3320', ink: '#E3C887' },
    lilac: { fill: '#302C47', ink: '#C2B7EC' },
    rose: { fill: '#422C2B', ink: '#EDB3AE' },
    slate: { fill: '#2E3836', ink: '#C2CBC7' },
  },
};

/** The camera, Presentation and Help now are dark whatever the phone's setting. */
export const AlwaysDark = createContext(false);

export function useTheme(): Theme {
  const scheme = useColorScheme();
  return useContext(AlwaysDark) || scheme === 'dark' ? dark : light;
}

export const moodColors: Record<Mood, string> = {
  1: '#5B5F97',
  2: '#7F93C0',
  3: '#A9B5A6',
  4: '#E0B65C',
  5: '#E08E45',
};

/** For what is drawn over video, which could be any colour. */
export const overlay = {
  fill: '#171512D9',
  text: '#FFFFFF',
  record: '#FF7A66',
  scrim: '#0B100F99',
};

export const fonts = { heading: 'Fraunces', regular: 'Figtree', strong: 'FigtreeSemiBold' };

export const typography = {
  title: { fontFamily: fonts.heading, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 27 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export const radius = { card: 18, field: 14, picture: 12, round: 999 };

export const GUTTER = 16;
export const TOUCH = 48;
