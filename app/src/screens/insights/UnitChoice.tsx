import type { ReactNode } from 'react';
import type { Unit } from '../../core/insights/units';
import { Row } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { radius, useTheme } from '../../ui/theme';

const names: Record<Unit, string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

interface Props {
  label: string;
  choices: Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

/** Quieter than the range chips above it. Draws nothing when there is nothing to choose. */
export function UnitChoice({ label, choices, value, onChange }: Props): ReactNode {
  const theme = useTheme();
  if (choices.every((unit) => unit === value)) return null;
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={label}>
      {choices.map((unit) => (
        <Tap
          key={unit}
          role="radio"
          label={names[unit]}
          aria-checked={unit === value}
          onPress={() => onChange(unit)}
        >
          <Text
            variant="label"
            tone={unit === value ? 'accent' : 'muted'}
            style={{
              paddingHorizontal: 10,
              paddingVertical: 5,
              overflow: 'hidden',
              borderRadius: radius.round,
              backgroundColor: unit === value ? theme.soft : 'transparent',
            }}
          >
            {names[unit]}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}
