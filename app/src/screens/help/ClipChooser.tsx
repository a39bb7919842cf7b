import { LegendList } from '@legendapp/list/react-native';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Clip, Entry } from '../../core/diary/records';
import { Screen } from '../../ui/Screen';
import { GUTTER } from '../../ui/theme';
import { EntryCard } from '../entry/EntryCard';

interface Props {
  clips: Clip[];
  onChoose: (clip: Entry) => void;
  onBack: () => void;
}

export function ClipChooser({ clips, onChoose, onBack }: Props): ReactNode {
  usePreventRemove(true, onBack);
  return (
    <Screen title="Choose a clip" scrolls={false} onBack={onBack}>
      <LegendList
        data={clips}
        keyExtractor={({ id }) => id}
        recycleItems
        estimatedItemSize={126}
        style={{ flex: 1 }}
        renderItem={({ item }) => (
          <View style={{ paddingHorizontal: GUTTER, paddingBottom: 12 }}>
            <EntryCard entry={item} showsYear onPress={onChoose} />
          </View>
        )}
      />
    </Screen>
  );
}
