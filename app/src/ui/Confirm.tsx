import type { ReactNode } from 'react';
import { Button, TextButton } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For what cannot be undone. */
  urgent?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function Confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  urgent,
  busy,
  onConfirm,
  onCancel,
  children,
}: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            kind={urgent ? 'urgent' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          <TextButton label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
