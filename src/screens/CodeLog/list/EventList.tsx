import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useCallback, useMemo, useState} from 'react';
import {VirtualizedList} from 'react-native';
import {EmptyState} from '@components/EmptyState';
import {messages} from '@locales/messages';
import type {CodeLog} from '@modules/codes/types';
import {
  findInitialRhythm,
  getLiveEvents,
} from '@modules/debrief/helpers/codeEvents';
import {EventRow} from './EventRow';
import {getListItems, type ListItem} from './getListItems';
import {NoteRunToggle} from './NoteRunToggle';
import {useInitialScrollToEnd} from './useInitialScrollToEnd';

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 14;
/** In screen heights. Each mounted row is checked again when an event arrives. */
const WINDOW_SIZE = 5;

type Props = {
  log: CodeLog;
  /** Must keep its identity, or every row renders on each change. */
  onPressEvent: (eventId: string) => void;
};

function toggleId(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];
}

export function EventList({log, onPressEvent}: Props) {
  const {code, events} = log;
  const [expandedRunIds, setExpandedRunIds] = useState<string[]>([]);
  const items = useMemo(
    () => getListItems(events, expandedRunIds),
    [events, expandedRunIds],
  );
  const initialRhythm = findInitialRhythm(getLiveEvents(log));
  const startedAtMs = code.startedAt.epochMs;

  const scrollProps = useInitialScrollToEnd(items, code.status === 'active');

  const renderItem = useCallback(
    ({item}: {item: ListItem}) =>
      'runId' in item ? (
        <NoteRunToggle
          run={item}
          onPress={() => setExpandedRunIds(ids => toggleId(ids, item.runId))}
        />
      ) : (
        <EventRow
          event={item}
          startedAtMs={startedAtMs}
          isInitialRhythm={item === initialRhythm}
          onPress={onPressEvent}
        />
      ),
    [initialRhythm, onPressEvent, startedAtMs],
  );

  return (
    // FlatList wraps `renderItem` anew on each render, which renders every cell again.
    <VirtualizedList
      {...scrollProps}
      data={items}
      getItem={(data, index) => data[index]}
      getItemCount={data => data.length}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      contentContainerClassName="grow py-1"
      ListEmptyComponent={
        <EmptyState icon={ClipboardList} {...messages.codeLog.empty} />
      }
    />
  );
}
