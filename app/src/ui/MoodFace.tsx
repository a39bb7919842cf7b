import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { moodEmoji, type Mood } from '../core/diary/mood';
import { moodColors, radius } from './theme';

/** Decoration only: the mood's word goes beside it, or in the spoken name of whatever holds it. */
export function MoodFace({ mood, size = 40 }: { mood: Mood; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        maxWidth: '100%',
        aspectRatio: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        backgroundColor: `${moodColors[mood]}55`,
      }}
    >
      <Text allowFontScaling={false} style={{ fontSize: size / 2, color: moodColors[mood] }}>
        {moodEmoji[mood]}
      </Text>
    </View>
  );
}
