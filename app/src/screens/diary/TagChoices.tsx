import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { TextButton } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSession } from '../context';
import { useRoutes } from '../routes';
import { toggled } from './toggled';

const MOST_SHOWN = 30;

export const TagChoices = observer(function TagChoices({ onLeave }: { onLeave: () => void }) {
  const { browsing, diary } = useSession();
  const navigation = useRoutes();
  const [typed, setTyped] = useState('');
  const { tagIds } = browsing.filter;
  const { tags } = diary;
  const shown = new Set([...tags.matching(typed).slice(0, MOST_SHOWN), ...tags.of({ tagIds })]);

  const manage = (): void => {
    onLeave();
    navigation.navigate('Tags');
  };

  if (tags.all.length === 0)
    return <Text tone="muted">Tags that you add to entries will be here.</Text>;
  return (
    <>
      <Text variant="small" tone="muted">
        Shows entries that have every tag you choose.
      </Text>
      {tags.uses.size > MOST_SHOWN && (
        <TextField
          label="Find a tag"
          placeholder="Find a tag"
          autoCapitalize="none"
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <Chips label="Your tags">
        {[...shown].map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            selected={tagIds.includes(id)}
            onPress={() => browsing.refine({ tagIds: toggled(tagIds, id) })}
          />
        ))}
      </Chips>
      <TextButton
        small
        icon="pricetags-outline"
        label="Manage tags"
        onPress={manage}
        style={{ alignSelf: 'flex-start' }}
      />
    </>
  );
});
