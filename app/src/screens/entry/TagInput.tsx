import { observer } from 'mobx-react-lite';
import { withTag, type Form } from '../../core/diary/form';
import { fold, limits } from '../../core/diary/text';
import { Chip, Chips } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { TagPill } from '../../ui/TagPill';
import { Tap } from '../../ui/Tap';
import { TextField } from '../../ui/TextField';
import { useSession } from '../context';

const SUGGESTIONS = 6;

type TagFields = Pick<Form, 'tagNames' | 'tagText'>;

export const TagInput = observer(function TagInput({
  tagNames,
  tagText,
  onChange,
}: TagFields & { onChange: (changes: Partial<TagFields>) => void }) {
  const { tags } = useSession().diary;
  const full = tagNames.length >= limits.tagsPerEntry;
  const chosen = new Set(tagNames.map(fold));
  const suggestions = full
    ? []
    : tags
        .matching(tagText)
        .filter(({ name }) => !chosen.has(fold(name)))
        .slice(0, SUGGESTIONS);
  const add = (typed: string): void =>
    onChange({ tagNames: withTag(tagNames, tags.named(typed)?.name ?? typed), tagText: '' });

  return (
    <Column gap={4}>
      <TextField
        label="Add a tag"
        placeholder={full ? '' : 'Add a tag'}
        hint={
          full
            ? `An entry holds up to ${limits.tagsPerEntry} tags. Remove one to add another.`
            : undefined
        }
        value={tagText}
        limit={limits.tagName}
        readOnly={full}
        // The unused input would otherwise wrap onto an empty line.
        style={full && { position: 'absolute', width: 0, minWidth: 0 }}
        autoCapitalize="none"
        enterKeyHint="done"
        blurOnSubmit={tagText === ''}
        onChangeText={(typed) =>
          typed.endsWith(',') ? add(typed.slice(0, -1)) : onChange({ tagText: typed })
        }
        onSubmitEditing={() => add(tagText)}
        before={tagNames.map((name) => (
          <Tap
            key={name}
            label={`Remove tag ${name}`}
            onPress={() => onChange({ tagNames: tagNames.filter((other) => other !== name) })}
          >
            <TagPill name={`${name} ×`} color={tags.named(name)?.color} />
          </Tap>
        ))}
      />
      {suggestions.length > 0 && (
        <Chips label="Suggested tags">
          {suggestions.map(({ id, name }) => (
            <Chip
              key={id}
              label={`+ ${name}`}
              spoken={`Add tag ${name}`}
              onPress={() => add(name)}
            />
          ))}
        </Chips>
      )}
    </Column>
  );
});
