import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Panel} from '@components/Panel';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {isVoided} from '../../helpers/eventPredicates';
import {findLast} from '../../helpers/findLast';
import {getLatestRows} from '../../helpers/logRows';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import type {LogEvent} from '../../types';
import {LatestEntryRow} from './LatestEntryRow';
import {UndoneEntryRow} from './UndoneEntryRow';
import {useIsCompact} from './useIsCompact';

const text = messages.liveCode.latest;

type Props = {
  store: CodeLogStore;
  onOpenLog: () => void;
  /** Called on Undo and on Restore, which take each other's position. */
  onCorrect: () => void;
};

/** The card takes the height that is left. A tap anywhere but on its buttons opens the log. */
export function LatestEntries({store, onOpenLog, onCorrect}: Props) {
  const isCompact = useIsCompact();
  return (
    <Panel className="flex-1">
      <Touchable
        aria-label={text.fullLog}
        className="absolute inset-0 active:bg-raised"
        onPress={onOpenLog}
      />
      <View
        aria-hidden
        pointerEvents="none"
        className={`flex-row items-center pl-3 pr-2 ${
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
      <EntryList store={store} onCorrect={onCorrect} />
    </Panel>
  );
}

function EntryList({store, onCorrect}: Omit<Props, 'onOpenLog'>) {
  const {code, events, state} = useSubjectValue(store.log$);
  const [undone, setUndone] = useState<{event: LogEvent; logLength: number}>();
  const clearUndone = useCallback(() => setUndone(undefined), []);

  const undoEntry = useCallback(
    (event: LogEvent) => {
      onCorrect();
      store.undoEvent(event.id);
      setUndone({event, logLength: store.log$.value.events.length});
    },
    [onCorrect, store],
  );

  const rows = getLatestRows(events);
  // The offer ends with the next entry, which needs the top row.
  const canRestore =
    undone?.logLength === events.length &&
    findLast(events, event => event.id === undone.event.id && isVoided(event));

  return (
    // A row that does not fit wraps into a clipped second column, so none is cut in half.
    <View pointerEvents="box-none" className="flex-1 flex-wrap overflow-hidden">
      {canRestore && (
        <UndoneEntryRow
          event={undone.event}
          onTimeout={clearUndone}
          onRestore={() => {
            onCorrect();
            store.restoreEvent(undone.event.id);
          }}
        />
      )}
      {rows.map(({id, event, earlierNotes}) => (
        <LatestEntryRow
          key={id}
          event={event}
          startedAtMs={code.startedAt.epochMs}
          earlierNoteCount={earlierNotes.length}
          onUndo={event.id === state.latestEntry?.id ? undoEntry : undefined}
        />
      ))}
      {rows.length <= 1 && (
        <View pointerEvents="none" className="w-full px-3 py-1">
          <Typography variant="bodyMedium" color="muted">
            {text.hint}
          </Typography>
        </View>
      )}
    </View>
  );
}
