import fc from 'fast-check';
import {
  createCompressionsContent,
  createDrugContent,
  createNoteContent,
  createPulseCheckContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {undoLatestEntry} from './logCommands';

const contentArbitrary = fc.constantFrom(
  createDrugContent('epinephrine'),
  createDrugContent('epinephrine', {dose: 1}),
  createDrugContent('amiodarone'),
  createDrugContent('amiodarone', {dose: 150}),
  createShockContent(),
  createShockContent(200),
  createRhythmContent('pea'),
  createRhythmContent('vf'),
  createCompressionsContent('start'),
  createPulseCheckContent(),
  createRoscContent(),
  createNoteContent('looks pale'),
);

const ACTIONS = {
  speak: ({store}, {content, kind}) =>
    store.recordEvent({content, source: 'voice', cues: {kind}}),
  tap: ({store}, {content}) => store.recordEvent({content, source: 'tap'}),
  watch: ({store, pastMs}, {watchId}) =>
    store.recordEvent({
      id: `watch-${watchId}`,
      source: 'watch',
      content:
        watchId % 2 ? createShockContent() : createDrugContent('epinephrine'),
      occurredAtMs: pastMs,
    }),
  backChart: ({store, pastMs}, {content}) =>
    store.backChartEvent(content, pastMs),
  undo: ({store}) => undoLatestEntry(store),
  restore: ({store, event}) => store.restoreEvent(event.id),
  editTime: ({store, event, pastMs}) =>
    store.editEvent(event.id, {occurredAtMs: pastMs}),
  editContent: ({store, event}, {content}) =>
    event.type === content.type && store.editEvent(event.id, {content}),
  confirm: ({store, event}) => store.confirmEvent(event.id),
  separate: ({store, event}) =>
    store.separateMention(event.id, event.mentions.at(-1).id),
  scratch: ({store, nowMs}) => store.retractLastSpokenMention(nowMs),
  cancel: ({store, nowMs}) => store.cancelOrder('epinephrine', nowMs),
  correct: ({store, nowMs}) =>
    store.replaceLastSpokenDose({
      value: 300,
      unit: null,
      isCorrection: true,
      spokenAtMs: nowMs,
    }),
  convert: ({store, event}, {content}) =>
    event.type === 'note' &&
    store.convertNote(event.id, 'text', [{content}, {content}]),
  deleteNote: ({store, event}) =>
    event.type === 'note' && store.deleteNote(event.id),
};

/** One random step of a code, for `applyCodeAction`. */
export const codeActionArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('speak', 'speak', 'tap', 'watch'),
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  delaySeconds: fc.constantFrom(0, 1, 4, 9, 25, 60, 130),
  ageSeconds: fc.nat(200),
  content: contentArbitrary,
  kind: fc.constantFrom('order', 'readBack', 'completion'),
  watchId: fc.nat(20),
  eventIndex: fc.nat(50),
});

/** Advances the clock by the action's delay, then runs it on the active code of `app`. */
export function applyCodeAction({codeStore, clock}, action) {
  clock.advance(action.delaySeconds * 1000);
  const store = codeStore.getActiveStore();
  const {events} = store.log$.value;
  const nowMs = clock.getNowMs();
  const event = events[action.eventIndex % events.length];
  const pastMs = nowMs - action.ageSeconds * 1000;
  ACTIONS[action.name]({store, event, nowMs, pastMs}, action);
}
