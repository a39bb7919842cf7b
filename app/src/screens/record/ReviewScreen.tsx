import { usePreventRemove } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { clipLength } from '../../core/recording/clipLength';
import { Button, TextButton } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Problem } from '../../ui/Problem';
import { Screen } from '../../ui/Screen';
import { useSession } from '../context';
import { EntryForm } from '../entry/EntryForm';
import { SaveButton } from '../entry/SaveButton';
import { FilePicture } from '../player/Picture';
import { PlayerFrame } from '../player/PlayerFrame';
import { Playhead } from '../player/Playhead';
import type { ScreenProps } from '../routes';
import { useHoldOpen } from '../useHoldOpen';

export const ReviewScreen = observer(function ReviewScreen({
  route,
  navigation,
}: ScreenProps<'Review'>) {
  const { drafts, browsing, notices } = useSession();
  const { draftId } = route.params;
  const draft = drafts.get(draftId);
  const [playhead] = useState(() => new Playhead(clipLength(draft?.durationSec ?? null)));
  const [stage, setStage] = useState<'editing' | 'asking' | 'postponed'>('editing');
  const [failed, setFailed] = useState(false);
  const done = !draft || stage === 'postponed';

  useHoldOpen();
  usePreventRemove(!done, () => setStage('asking'));
  useEffect(() => {
    if (!done) return;
    browsing.show({});
    browsing.setPlaylist(null);
    navigation.popTo('Tabs', { screen: 'Diary' });
  }, [done, browsing, navigation]);

  const uri = draft && drafts.videoUri(draft);
  if (!draft || !uri) return <Screen>{null}</Screen>;

  const fail = (): void => setFailed(true);
  const discard = (): void => {
    setStage('editing');
    drafts.discard(draftId).then(() => notices.info('Recording discarded'), fail);
  };

  return (
    <Screen
      title="Review"
      action={<TextButton tone="muted" label="Discard" onPress={() => setStage('asking')} />}
      footer={
        <>
          <Problem>
            {failed &&
              'This phone could not store that. Your recording is still here: free some space, then try again.'}
          </Problem>
          <SaveButton form={draft.form} onSave={() => void drafts.save(draftId).catch(fail)} />
        </>
      }
    >
      <PlayerFrame playhead={playhead} share={0.33}>
        <FilePicture uri={uri} playhead={playhead} />
      </PlayerFrame>
      <EntryForm
        omit="note"
        form={draft.form}
        onChange={(changes) => setFailed(!drafts.edit(draftId, changes))}
      />
      {stage === 'asking' && (
        <Confirm
          urgent
          title="Discard this recording?"
          message="It has not been saved, so it will be gone for good. If you are not sure, it can wait in your diary."
          confirmLabel="Discard recording"
          onConfirm={discard}
          onCancel={() => setStage('editing')}
        >
          <Button kind="secondary" label="Decide later" onPress={() => setStage('postponed')} />
        </Confirm>
      )}
    </Screen>
  );
});
