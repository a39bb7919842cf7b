import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { HelpLink } from '../HelpLink';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen
      title="Sorry"
      action={<HelpLink />}
      footer={<Button label="Back to my diary" onPress={resetErrorBoundary} />}
    >
      <EmptyState
        icon="leaf-outline"
        title="Something went wrong in the app"
        detail="It was nothing you did. Your entries and drafts are still saved on this phone."
      />
    </Screen>
  );
}
