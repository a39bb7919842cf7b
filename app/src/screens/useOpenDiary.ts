import type { Filter } from '../core/diary/search';
import { useSession } from './context';
import { useRoutes } from './routes';

/** Returns a function that opens the Diary tab with `filter` applied. */
export function useOpenDiary(): (filter: Partial<Filter>) => void {
  const { browsing } = useSession();
  const navigation = useRoutes();
  return (filter) => {
    browsing.show(filter);
    navigation.popTo('Tabs', { screen: 'Diary' });
  };
}
