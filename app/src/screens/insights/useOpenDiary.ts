import type { Filter } from '../../core/diary/search';
import { useSession } from '../context';
import { useRoutes } from '../routes';

/** Opens the Diary on the entries behind a figure. */
export function useOpenDiary(): (filter: Partial<Filter>) => void {
  const { browsing } = useSession();
  const navigation = useRoutes();
  return (filter) => {
    browsing.show(filter);
    navigation.popTo('Tabs', { screen: 'Diary' });
  };
}
