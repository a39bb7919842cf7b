import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  /** The prefix of both buttons' accessibility labels. */
  label: string;
  value: string;
  hasPrevious?: boolean;
  hasNext: boolean;
  onPrevious: () => void;
  onNext: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The name of a time period, between buttons for the previous and the next period. */
export function Stepper({
  label,
  value,
  hasPrevious = true,
  hasNext,
  onPrevious,
  onNext,
  style,
}: Props): ReactNode {
  return (
    <Row spread gap={0} style={style}>
      <IconButton
        label={`${label}: earlier`}
        icon="chevron-back"
        tone="accent"
        disabled={!hasPrevious}
        onPress={onPrevious}
      />
      <Text centered variant="label" aria-live="polite">
        {value}
      </Text>
      <IconButton
        label={`${label}: later`}
        icon="chevron-forward"
        tone="accent"
        disabled={!hasNext}
        onPress={onNext}
      />
    </Row>
  );
}
