import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Point } from '../account/Point';

export function PrivacyStatement(): ReactNode {
  return (
    <Card soft>
      <Point icon="lock-closed-outline">
        Only you can see your videos, words and moods. They are encrypted on this phone.
      </Point>
      <Point icon="cloud-outline">
        The server sees your email, phone model and network address, and each file&apos;s size and
        time.
      </Point>
      <Point icon="key-outline">
        Nobody else can reset your password, and nobody monitors your diary.
      </Point>
    </Card>
  );
}
