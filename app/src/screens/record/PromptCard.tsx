import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Exercise } from '../../core/exercises/catalogue';
import { IconButton, TextButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { overlay, radius } from '../../ui/theme';

interface Props extends Pick<Exercise, 'title' | 'prompts'> {
  /** Turns the take into a free recording. Absent once it has started. */
  onRemove?: () => void;
}

/** Near the lens, so that reading a prompt does not mean looking away. */
export function PromptCard({ title, prompts, onRemove }: Props): ReactNode {
  const [open, setOpen] = useState(true);
  const [index, setIndex] = useState(0);
  const several = prompts.length > 1;

  return (
    <Column
      gap={0}
      style={{ flexShrink: 1, borderRadius: radius.card, backgroundColor: overlay.fill }}
    >
      <Row gap={0} style={{ paddingLeft: 16 }}>
        <Text variant="caption" numberOfLines={2} style={{ flex: 1 }}>
          {several ? `${title} · ${index + 1} of ${prompts.length}` : title}
        </Text>
        {onRemove && (
          <IconButton label="Record freely instead" icon="close" size={20} onPress={onRemove} />
        )}
        <IconButton
          label={open ? 'Hide prompt' : 'Show prompt'}
          icon={open ? 'chevron-up' : 'chevron-down'}
          size={20}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <ScrollView
          tabIndex={0}
          style={{ flexGrow: 0 }}
          contentContainerStyle={{ paddingHorizontal: 16 }}
        >
          <Text variant="heading" aria-live="polite" style={!several && { marginBottom: 16 }}>
            {prompts[index]}
          </Text>
          {several && (
            <Row wrap spread>
              <TextButton
                label="Previous"
                spoken="Previous prompt"
                disabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <TextButton
                label="Next prompt"
                disabled={index === prompts.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </Row>
          )}
        </ScrollView>
      )}
    </Column>
  );
}
