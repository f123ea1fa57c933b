import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo, useCallback, useState} from 'react';
import {View} from 'react-native';
import {Subject} from 'rxjs';
import {DoubleTapGuard} from '@components/DoubleTapGuard';
import {Glyph} from '@components/Glyph';
import {Panel} from '@components/Panel';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useFocusedSubjectValue} from '@hooks/useFocusedSubjectValue';
import {messages} from '@locales/messages';
import {isVoided} from '../../helpers/eventPredicates';
import {findLast} from '../../helpers/findLast';
import {getLatestRows, type LogRow} from '../../helpers/logRows';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import type {LogEvent} from '../../types';
import {ClippedRows} from './ClippedRows';
import {LatestEntryRow} from './LatestEntryRow';
import {UndoneEntryRow} from './UndoneEntryRow';
import {useIsCompact} from './screenSizes';

const text = messages.liveCode.latest;

type Props = {store: CodeLogStore; onOpenLog: () => void};

/** The card takes the height that is left. A tap anywhere but on its buttons opens the log. */
export function LatestEntries({store, onOpenLog}: Props) {
  // Undo and Restore take each other's position.
  const [corrections$] = useState(() => new Subject<void>());

  return (
    <DoubleTapGuard triggers$={corrections$} className="flex-1">
      <Panel className="flex-1">
        <Touchable
          aria-label={text.fullLog}
          className="absolute inset-0 active:bg-raised"
          onPress={onOpenLog}
        />
        <EntryList store={store} corrections$={corrections$} />
      </Panel>
    </DoubleTapGuard>
  );
}

const CardHeader = memo(function CardHeaderView() {
  const isCompact = useIsCompact();
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`w-full flex-row items-center pl-3 pr-2 ${
        isCompact ? 'pt-1.5' : 'pt-2.5'
      }`}>
      <Typography variant="labelMedium" color="muted" className="flex-1">
        {text.title}
      </Typography>
      <Typography variant="labelMedium" color="brand">
        {text.fullLog}
      </Typography>
      <Glyph icon={ChevronRight} color="brand" size={16} />
    </View>
  );
});

type EntryListProps = {store: CodeLogStore; corrections$: Subject<void>};

/** The rows with Undo and Restore always show. Older rows give way first, then newer ones, then the header. */
function EntryList({store, corrections$}: EntryListProps) {
  const {code, events, state} = useFocusedSubjectValue(store.log$);
  const [undone, setUndone] = useState<{event: LogEvent; logLength: number}>();
  const clearUndone = useCallback(() => setUndone(undefined), []);
  const undoEntry = useCallback(
    (event: LogEvent) => {
      corrections$.next();
      store.undoEvent(event.id);
      setUndone({event, logLength: store.log$.value.events.length});
    },
    [corrections$, store],
  );

  const rows = getLatestRows(events);
  const isUndoRow = ({event}: LogRow) => event.id === state.latestEntry?.id;
  const undoIndex = Math.max(0, rows.findIndex(isUndoRow));
  // The offer ends with the next entry.
  const canRestore =
    undone?.logLength === events.length &&
    findLast(events, event => event.id === undone.event.id && isVoided(event));

  const renderRows = (startIndex: number, endIndex?: number) =>
    rows
      .slice(startIndex, endIndex)
      .map(row => (
        <LatestEntryRow
          key={row.id}
          event={row.event}
          startedAtMs={code.startedAt.epochMs}
          earlierNoteCount={row.earlierNotes.length}
          onUndo={isUndoRow(row) ? undoEntry : undefined}
        />
      ));

  return (
    <>
      <ClippedRows className="shrink">
        {/* An empty first child lets the header give way too. */}
        <View className="w-full" />
        <CardHeader />
        {renderRows(0, undoIndex)}
      </ClippedRows>
      {canRestore && (
        <UndoneEntryRow
          event={undone.event}
          onTimeout={clearUndone}
          onRestore={() => {
            corrections$.next();
            store.restoreEvent(undone.event.id);
          }}
        />
      )}
      {/* One parent, so that a new entry mounts only its own row. */}
      <ClippedRows className="min-h-14 flex-1">
        {renderRows(undoIndex)}
        {rows.length <= 1 && (
          <View pointerEvents="none" className="w-full px-3 py-1">
            <Typography variant="bodyMedium" color="muted">
              {text.hint}
            </Typography>
          </View>
        )}
      </ClippedRows>
    </>
  );
}
