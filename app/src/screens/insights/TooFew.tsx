import { observer } from 'mobx-react-lite';
import type { Range } from '../../core/insights/ranges';
import { Button, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useSession } from '../context';
import { useRoutes } from '../routes';
import { rangeName } from './words';

interface Props {
  /** A longer range that has enough entries. */
  longer: Range | undefined;
  onChoose: (range: Range) => void;
}

export const TooFew = observer(function TooFew({ longer, onChoose }: Props) {
  const { backup } = useSession();
  const navigation = useRoutes();
  const RecordButton = longer ? TextButton : Button;
  return (
    <EmptyState
      icon="analytics-outline"
      title="Record a few more clips to see trends"
      detail={
        backup.restored
          ? 'Three in this range is enough, and check-ins count too.'
          : 'Your earlier entries will count too, once they have been restored.'
      }
    >
      {longer && (
        <Button
          label={`Show ${rangeName(longer).toLowerCase()}`}
          onPress={() => onChoose(longer)}
        />
      )}
      <RecordButton
        icon="videocam"
        label="Record"
        onPress={() => navigation.popTo('Tabs', { screen: 'Record' })}
      />
    </EmptyState>
  );
});
