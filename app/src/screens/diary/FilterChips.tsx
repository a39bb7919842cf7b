import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { Sort } from '../../core/diary/rows';
import { counted } from '../../core/diary/text';
import { categories, categoryNames } from '../../core/exercises/catalogue';
import { Button } from '../../ui/Button';
import { Chip, Chips } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { ChoiceRow, RadioGroup } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { useFormats, useSession } from '../context';
import { DateRangeSheet } from '../dates/DateRangeSheet';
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

  const getCloseLabel = (): string => `Show ${counted(browsing.matchCount, 'entry', 'entries')}`;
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

      {open === 'Sort' && (
        <Sheet title="Sort" onClose={close}>
          <RadioGroup
            label="Order"
            options={Object.entries(sortNames) as [Sort, string][]}
            value={sort}
            onChange={(selectedSort) => {
              browsing.setSort(selectedSort);
              close();
            }}
          />
        </Sheet>
      )}
      {open === 'Dates' && (
        <DateRangeSheet
          value={filter.days}
          onChange={(days) => browsing.refine({ days })}
          closeLabel={getCloseLabel()}
          onClose={close}
        />
      )}
      {(open === 'Tags' || open === 'Exercise') && (
        <Sheet
          title={open}
          onClose={close}
          footer={<Button label={getCloseLabel()} onPress={close} />}
        >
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
        </Sheet>
      )}
    </Chips>
  );
});
