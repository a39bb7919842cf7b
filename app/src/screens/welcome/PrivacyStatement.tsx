import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { InfoRow } from '../../ui/InfoRow';

export function PrivacyStatement(): ReactNode {
  return (
    <Card soft>
      <InfoRow icon="lock-closed-outline">
        Only you can see your videos, words and moods. They are encrypted on this phone.
      </InfoRow>
      <InfoRow icon="cloud-outline">
        The server sees your email, phone model and network address, and each file’s size and time.
      </InfoRow>
      <InfoRow icon="key-outline">
        Nobody else can reset your password, and nobody monitors your diary.
      </InfoRow>
    </Card>
  );
}
