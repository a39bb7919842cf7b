import type { ReactNode } from 'react';
import { View } from 'react-native';
import { moods, moodWords, type Mood } from '../core/diary/mood';
import { Row } from './layout';
import { MoodFace } from './MoodFace';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, useTheme } from './theme';

interface Props {
  value: Mood | null;
  onChange: (mood: Mood) => void;
}

export function MoodPicker({ value, onChange }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label="Mood"
      gap={0}
      style={{ alignItems: 'flex-start', marginHorizontal: -8 }}
    >
      {moods.map((mood) => (
        <Tap
          key={mood}
          role="radio"
          label={moodWords[mood]}
          aria-checked={mood === value}
          onPress={() => onChange(mood)}
          style={{ flex: 1, alignItems: 'center' }}
        >
          <View
            style={{
              maxWidth: '100%',
              padding: 2,
              borderWidth: 3,
              borderRadius: radius.round,
              borderColor: mood === value ? theme.accent : 'transparent',
            }}
          >
            <MoodFace mood={mood} size={56} />
          </View>
          <Text
            variant="caption"
            tone={mood === value ? 'text' : 'muted'}
            centered
            maxFontSizeMultiplier={1.6}
          >
            {moodWords[mood]}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}
