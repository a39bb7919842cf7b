import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { Importer } from '../../core/transfer/import/Importer';
import { useSession } from '../context';
import { ImportDone } from './ImportDone';
import { ImportPreview } from './ImportPreview';
import { ImportQuestions } from './ImportQuestions';
import { ImportStart } from './ImportStart';

export const ImportScreen = observer(function ImportScreen() {
  const session = useSession();
  const [importer] = useState(() => new Importer(session));
  useEffect(() => () => importer.close(), [importer]);

  const { stage } = importer;
  switch (stage.at) {
    case 'start':
      return <ImportStart importer={importer} />;
    case 'questions':
      return <ImportQuestions importer={importer} file={stage.file} />;
    case 'preview':
      return <ImportPreview importer={importer} file={stage.file} proposal={stage.proposal} />;
    case 'done':
      return <ImportDone importer={importer} outcome={stage.outcome} />;
  }
});
