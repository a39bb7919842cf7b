import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, Chips } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, typography, useTheme } from '../../ui/theme';
import { useFormats } from '../context';

const DAY_MIN = 24 * 60;
const usualTimes = { Morning: 8 * 60, Afternoon: 14 * 60, Evening: 20 * 60 };
const steps = { '1 hour': 60, '5 min': 5 };

interface Props {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

/** Any time is a few taps from one of the usual ones, by touch, keyboard or screen reader. */
export function TimeChoice({ minuteOfDay, onChange }: Props): ReactNode {
  const formats = useFormats();
  const theme = useTheme();
  const moveBy = (minutes: number): void => {
    const moved = (minuteOfDay + minutes + DAY_MIN) % DAY_MIN;
    AccessibilityInfo.announceForAccessibility(formats.time(moved));
    onChange(moved);
  };

  return (
    <Card>
      <Row wrap spread>
        <Text variant="heading">Time</Text>
        <Text tone="accent" style={typography.title} maxFontSizeMultiplier={1.5}>
          {formats.time(minuteOfDay)}
        </Text>
      </Row>
      <Chips role="radiogroup" label="Time of day">
        {Object.entries(usualTimes).map(([name, usual]) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            spoken={`${name}, ${formats.time(usual)}`}
            selected={usual === minuteOfDay}
            onPress={() => onChange(usual)}
          />
        ))}
      </Chips>
      <Row wrap>
        {Object.entries(steps).map(([name, minutes]) => (
          <Row
            key={name}
            spread
            gap={0}
            style={{ flexGrow: 1, borderRadius: radius.field, backgroundColor: theme.soft }}
          >
            <IconButton
              label={`${name} earlier`}
              icon="remove"
              tone="accent"
              onPress={() => moveBy(-minutes)}
            />
            <Text aria-hidden variant="label">
              {name}
            </Text>
            <IconButton
              label={`${name} later`}
              icon="add"
              tone="accent"
              onPress={() => moveBy(minutes)}
            />
          </Row>
        ))}
      </Row>
    </Card>
  );
}
