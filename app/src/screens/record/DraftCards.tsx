import { observer } from 'mobx-react-lite';
import { counted } from '../../core/diary/text';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { useFormats, useSession } from '../context';
import { useRoutes } from '../routes';

/** Offers the recordings that were never saved or discarded, the newest first. */
export const DraftCards = observer(function DraftCards() {
  const { all } = useSession().drafts;
  const formats = useFormats();
  const navigation = useRoutes();
  const [newest] = all;
  if (!newest) return null;

  const when = formats.moment(newest.moment);
  const several = all.length > 1;
  return (
    <Card soft title={several ? counted(all.length, 'unsaved recording') : 'An unsaved recording'}>
      <Text>
        {several
          ? `They are kept as drafts, on this phone only. The latest is from ${when}.`
          : `Your recording from ${when} is kept as a draft, on this phone only.`}
      </Text>
      <Button
        label="Review recording"
        onPress={() => navigation.navigate('Review', { draftId: newest.id })}
      />
    </Card>
  );
});
