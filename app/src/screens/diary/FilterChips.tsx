import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { Sort } from '../../core/diary/rows';
import { counted } from '../../core/diary/text';
import { categories, categoryNames } from '../../core/exercises/catalogue';
import { Button } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { ChoiceRow } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { useFormats, useSession } from '../context';
import { DateChoices } from './DateChoices';
import { TagChoices } from './TagChoices';
import { toggled } from './toggled';

const sortNames: Record<Sort, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
  highestMood: 'Highest mood first',
  lowestMood: 'Lowest mood first',
  exercise: 'By exercise',
};

export const FilterChips = observer(function FilterChips() {
  const { browsing, diary } = useSession();
  const formats = useFormats();
  const [open, setOpen] = useState<'Sort' | 'Tags' | 'Exercise' | 'Dates' | null>(null);
  const { filter, sort } = browsing;
  const close = (): void => setOpen(null);

  const chosen = {
    Tags: filter.tagIds.map((id) => diary.tags.byId.get(id)?.name).join(' + '),
    Exercise: filter.categories.map((category) => categoryNames[category]).join(', '),
    Dates: filter.days ? formats.range(filter.days) : '',
  };

  return (
    <Chips label="Sort and filter">
      <Chip
        selected
        label={sortNames[sort]}
        spoken={`Sort: ${sortNames[sort]}`}
        onPress={() => setOpen('Sort')}
      />
      {(['Tags', 'Exercise', 'Dates'] as const).map((name) => (
        <Chip
          key={name}
          label={chosen[name] || name}
          spoken={chosen[name] ? `${name}: ${chosen[name]}` : name}
          selected={chosen[name] !== ''}
          onPress={() => setOpen(name)}
        />
      ))}
      {filter.only && (
        <Chip
          selected
          icon="close"
          label={filter.only.label}
          spoken={`Remove filter ${filter.only.label}`}
          onPress={() => browsing.refine({ only: null })}
        />
      )}

      {open && (
        <Sheet
          title={open}
          onClose={close}
          footer={
            open !== 'Sort' && (
              <Button
                label={`Show ${counted(browsing.matchCount, 'entry', 'entries')}`}
                onPress={close}
              />
            )
          }
        >
          {open === 'Sort' && (
            <Column role="radiogroup" aria-label="Order" gap={0}>
              {(Object.keys(sortNames) as Sort[]).map((choice) => (
                <ChoiceRow
                  key={choice}
                  role="radio"
                  title={sortNames[choice]}
                  checked={choice === sort}
                  onPress={() => {
                    browsing.setSort(choice);
                    close();
                  }}
                />
              ))}
            </Column>
          )}
          {open === 'Tags' && <TagChoices onLeave={close} />}
          {open === 'Exercise' && (
            <Column gap={0}>
              {categories.map((category) => (
                <ChoiceRow
                  key={category}
                  role="checkbox"
                  title={categoryNames[category]}
                  checked={filter.categories.includes(category)}
                  onPress={() =>
                    browsing.refine({ categories: toggled(filter.categories, category) })
                  }
                />
              ))}
            </Column>
          )}
          {open === 'Dates' && (
            <DateChoices value={filter.days} onChange={(days) => browsing.refine({ days })} />
          )}
        </Sheet>
      )}
    </Chips>
  );
});
