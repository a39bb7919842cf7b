import type { ReactNode } from 'react';
import { counted } from '../../core/diary/text';
import type { Importer, Outcome } from '../../core/transfer/import/Importer';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useFormats, useSession } from '../context';
import { useRoutes } from '../routes';
import { Reasons } from './Reasons';

interface Props {
  importer: Importer;
  outcome: Outcome;
}

export function ImportDone({ importer, outcome: { added, mended, damaged } }: Props): ReactNode {
  const { browsing } = useSession();
  const navigation = useRoutes();
  const formats = useFormats();
  const sentences = [
    added > 0 &&
      `${counted(added, 'entry is', 'entries are')} now in your diary. You can undo this from Import at any time.`,
    mended > 0 && `${counted(mended, 'video is', 'videos are')} back.`,
  ];
  const openDiary = (): void => {
    browsing.show({});
    navigation.popTo('Tabs', { screen: 'Diary' });
  };

  return (
    <Screen
      title="Import"
      onBack={() => importer.close()}
      footer={<Button label="See my diary" onPress={openDiary} />}
    >
      <EmptyState icon="checkmark" title="Imported" detail={sentences.filter(Boolean).join(' ')} />
      <Reasons
        title="Added without a video"
        items={damaged}
        wordsFor={(entry) => ({
          title: formats.moment(entry, 'shortWithYear'),
          detail: 'Its video is damaged in this file. Importing a good copy will add it.',
        })}
      />
    </Screen>
  );
}
