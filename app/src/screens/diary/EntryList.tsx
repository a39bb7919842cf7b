import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from '@react-navigation/native';
import { reaction } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isClip, type Entry } from '../../core/diary/records';
import { isEntry, type Heading, type Row } from '../../core/diary/rows';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useOutOfSight } from '../../ui/Layer';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/theme';
import { useFormats, useSession } from '../context';
import { EntryCard } from '../entry/EntryCard';
import { useRoutes } from '../routes';
import { ListHeader } from './ListHeader';
import { toggled } from './toggled';

const CHECK_IN_BUTTON_ROOM = 76;
const SCREENS_AHEAD = 5;
const TYPICAL_ROW_HEIGHT = 88;
const MIN_ROW_HEIGHT = 36;
const SHORT_LIST_ROW_COUNT = 20;

/**
 * LegendList sizes its container pool once, from the initial row count and this estimate. A low
 * estimate gives a short list enough containers for the rows that a restore or an import adds.
 */
const getEstimatedRowHeight = (rowCount: number): number =>
  rowCount < SHORT_LIST_ROW_COUNT ? MIN_ROW_HEIGHT : TYPICAL_ROW_HEIGHT;

const keyOf = (row: Row): string => row.id;
const typeOf = (row: Row): string =>
  !isEntry(row) ? 'heading' : isClip(row) ? 'clip' : 'check-in';
const renderRow = ({ item }: { item: Row }): ReactNode =>
  isEntry(item) ? <EntryRow entry={item} /> : <HeadingRow row={item} />;

export const EntryList = observer(function EntryList() {
  const { browsing } = useSession();
  const list = useRef<LegendListRef>(null);

  // A hidden list measures new rows as nothing and so mounts them all. They wait until it shows again.
  const [focused, outOfSight] = [useIsFocused(), useOutOfSight()];
  const [rows, setRows] = useState<Row[]>([]);
  if (focused && !outOfSight && rows !== browsing.rowsInReach) setRows(browsing.rowsInReach);

  useEffect(
    () =>
      reaction(
        () => browsing.question,
        () => void list.current?.scrollToOffset({ offset: 0, animated: false }),
      ),
    [browsing],
  );

  return (
    <LegendList
      ref={list}
      data={rows}
      onEndReached={() => browsing.reachFurther()}
      onEndReachedThreshold={SCREENS_AHEAD}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      recycleItems
      estimatedItemSize={getEstimatedRowHeight(rows.length)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{
        paddingLeft: GUTTER,
        paddingRight: GUTTER,
        paddingBottom: CHECK_IN_BUTTON_ROOM,
      }}
      ListHeaderComponent={<ListHeader />}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title="No entries match"
          detail="Try fewer words, or take a filter off."
        >
          <Button kind="secondary" label="Show all entries" onPress={() => browsing.show({})} />
        </EmptyState>
      }
    />
  );
});

function HeadingRow({ row }: { row: Heading }): ReactNode {
  const formats = useFormats();
  return (
    <Text variant="heading" style={{ paddingTop: 4, paddingBottom: 8 }}>
      {'month' in row ? formats.day(row.month, 'month') : row.heading}
    </Text>
  );
}

const EntryRow = observer(function EntryRow({ entry }: { entry: Entry }) {
  const { browsing } = useSession();
  const navigation = useRoutes();
  const { playlist, sort } = browsing;
  return (
    <View style={{ paddingBottom: 12 }}>
      <EntryCard
        entry={entry}
        showsYear={sort !== 'newest' && sort !== 'oldest'}
        selected={playlist?.includes(entry.id)}
        disabled={playlist !== null && (entry.private || !isClip(entry))}
        onPress={({ id }) =>
          playlist
            ? browsing.setPlaylist(toggled(playlist, id))
            : navigation.navigate('Entry', { id })
        }
      />
    </View>
  );
});
