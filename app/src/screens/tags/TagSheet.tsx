import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';
import type { Tag } from '../../core/diary/records';
import { tagColors } from '../../core/diary/Tags';
import { counted, fold, limits } from '../../core/diary/text';
import { Button, TextButton } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { TextField } from '../../ui/TextField';
import { radius, useTheme } from '../../ui/theme';
import { useSession } from '../context';
import { useAttempt } from '../useAttempt';

/** Renames, recolours, merges or deletes one tag. */
export const TagSheet = observer(function TagSheet({
  tag,
  onClose,
}: {
  tag: Tag;
  onClose: () => void;
}) {
  const { tags } = useSession().diary;
  const theme = useTheme();
  const attempt = useAttempt();
  const [name, setName] = useState(tag.name);
  const [confirming, setConfirming] = useState(false);

  const uses = tags.uses.get(tag.id) ?? 0;
  const namesake = tags.named(name);
  const mergesInto = namesake?.id === tag.id ? undefined : namesake;
  const blank = fold(name) === '';
  const finish = (change: () => void): void => {
    attempt(change);
    onClose();
  };
  const remove = (): void => finish(() => tags.delete(tag));

  if (confirming) {
    return (
      <Confirm
        urgent
        title={`Delete “${tag.name}”?`}
        message={`It will be taken off ${counted(uses, 'entry', 'entries')}. Nothing else about them changes.`}
        confirmLabel="Remove from every entry"
        onConfirm={remove}
        onCancel={() => setConfirming(false)}
      />
    );
  }
  return (
    <Sheet
      title="Edit tag"
      onClose={onClose}
      footer={
        <>
          <Button
            label={mergesInto ? 'Merge tags' : 'Save'}
            disabled={blank}
            onPress={() => finish(() => tags.rename(tag, name))}
          />
          <TextButton
            tone="urgent"
            label="Delete tag"
            onPress={uses > 0 ? () => setConfirming(true) : remove}
          />
        </>
      }
    >
      <TextField
        label="Name"
        value={name}
        limit={limits.tagName}
        autoCapitalize="none"
        onChangeText={setName}
        error={blank ? 'A tag needs a name.' : null}
        hint={
          mergesInto
            ? `You already have “${mergesInto.name}”, so the two will become one.`
            : 'To merge two tags, give this one the other’s name.'
        }
      />
      <Row wrap spread gap={0} role="radiogroup" aria-label="Colour">
        {tagColors.map((color) => (
          <Tap
            key={color}
            role="radio"
            label={color}
            aria-checked={color === tag.color}
            onPress={() => attempt(() => tags.recolor(tag, color))}
          >
            <View
              style={{
                width: 40,
                height: 40,
                alignSelf: 'center',
                alignItems: 'center',
                justifyContent: 'center',
                borderRadius: radius.round,
                backgroundColor: theme.tags[color].ink,
              }}
            >
              {color === tag.color && <Icon name="checkmark" tone="onAccent" />}
            </View>
          </Tap>
        ))}
      </Row>
    </Sheet>
  );
});
