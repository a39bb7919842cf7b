import type { ReactNode } from 'react';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { useRequest } from '../account/useRequest';
import { useCore } from '../context';
import { HelpLink } from '../HelpLink';

export function UnreadableDiary(): ReactNode {
  const { account } = useCore();
  const { busy, complaint, run } = useRequest();
  return (
    <Screen title="Diary" action={<HelpLink />}>
      <EmptyState
        icon="book-outline"
        title="Your diary could not be opened just now"
        detail="Nothing has been deleted. If trying again does not help, restart your phone and check that it has some space."
      >
        <Problem>{complaint.form}</Problem>
        <Button label="Try again" busy={busy} onPress={() => run(() => account.start())} />
        <TextButton label="Sign out" onPress={() => run(() => account.signOut())} />
      </EmptyState>
    </Screen>
  );
}
