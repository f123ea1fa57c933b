import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {useMemo, useState} from 'react';
import {FlatList} from 'react-native';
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

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 14;
/** In screen heights. Each mounted row is checked again when an event arrives. */
const WINDOW_SIZE = 7;

type Props = {
  log: CodeLog;
  /** Must keep its identity, or every row renders on each change. */
  onPressEvent: (eventId: string) => void;
};

export function EventList({log, onPressEvent}: Props) {
  const {code, events} = log;
  const [expandedRunIds, setExpandedRunIds] = useState<string[]>([]);
  const items = useMemo(
    () => getListItems(events, expandedRunIds),
    [events, expandedRunIds],
  );
  const initialRhythm = findInitialRhythm(getLiveEvents(log));

  function toggleRun(runId: string) {
    setExpandedRunIds(runIds =>
      runIds.includes(runId)
        ? runIds.filter(id => id !== runId)
        : [...runIds, runId],
    );
  }

  const renderItem = ({item}: {item: ListItem}) =>
    'event' in item ? (
      <EventRow
        event={item.event}
        startedAtMs={code.startedAt.epochMs}
        isInitialRhythm={item.event === initialRhythm}
        onPress={onPressEvent}
      />
    ) : (
      <NoteRunToggle run={item} onPress={() => toggleRun(item.runId)} />
    );

  return (
    <FlatList
      data={items}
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
