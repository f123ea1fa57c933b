import fc from 'fast-check';
import {
  createCompressionsContent,
  createDrugContent,
  createPulseCheckContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {saveNoteText} from '@modules/voice/helpers/saveNoteText';
import {undoLatestEntry} from '../../factories/logCommands';

/** Each transcript, with the label of a mention that it must leave in the log. */
const UTTERANCES = [
  ['give one milligram of epi', 'Epinephrine'],
  ['epi is in', 'Epinephrine'],
  ['give another epi', 'Epinephrine'],
  ['epi drip started', 'Epinephrine'],
  ['amio three hundred given', 'Amiodarone'],
  ['shock delivered at 200 joules', 'Shock'],
  ['pulse check', 'Pulse check'],
  ['resume compressions', 'Compressions started'],
  ['hold compressions', 'Compressions paused'],
  ['patient is in PEA', 'PEA'],
  ['we have ROSC', 'ROSC'],
  ['epi given and resume compressions', 'Epinephrine'],
  ['can someone call the family', null],
  ['scratch that', null],
  ['hold the epi', null],
  ['no one fifty', null],
  ['lost the pulse', null],
];

const TAPPED_CONTENTS = [
  createDrugContent('epinephrine', {dose: 1}),
  createDrugContent('amiodarone', {dose: 150}),
  createShockContent(200),
  createRhythmContent('asystole'),
  createCompressionsContent('start'),
  createCompressionsContent('pause'),
  createPulseCheckContent(),
  createRoscContent(),
];

const WATCH_ACTIONS = ['epinephrine', 'shock', 'pulseCheck'];

/** Each step acts on a `run` from createCodeRun. */
const STEPS = {
  speak(run, {utterance: [text, label]}) {
    run.services.speechRecognizer.emitTranscript(text);
    if (label && run.isForeground()) {
      run.expectMention({source: 'voice', label});
    }
  },
  tap(run, {content}) {
    run.getStore().recordEvent({content, source: 'tap'});
    run.expectMention({source: 'tap', label: content.label});
  },
  longPress(run) {
    run.getStore().recordDefaultDose('epinephrine');
    run.expectMention({source: 'tap', label: 'Epinephrine'});
  },
  tapWatch: (run, {index}) => run.tapWatch(WATCH_ACTIONS[index % 3]),
  syncWatch: run => run.syncWatch(),
  backChart: (run, {content, pastMs}) =>
    run.getStore().backChartEvent(content, pastMs),
  editTime: (run, {event, pastMs}) =>
    event && run.getStore().editEvent(event.id, {occurredAtMs: pastMs}),
  editContent: (run, {event, content}) =>
    event?.type === content.type &&
    run.getStore().editEvent(event.id, {content}),
  convertNote: (run, {event}) =>
    event?.type === 'note' &&
    saveNoteText(run.getStore(), {
      noteId: event.id,
      text: 'epi and bicarb given',
    }),
  separateDose: (run, {event}) =>
    event && run.getStore().separateMention(event.id, event.mentions.at(-1).id),
  undo: run => undoLatestEntry(run.getStore()),
  voidEvent: (run, {event}) => event && run.getStore().voidEvent(event.id),
  restore: (run, {event}) => event && run.getStore().restoreEvent(event.id),
  setInterval: (run, {index}) =>
    run
      .getApp()
      .settingsStore.updateSettings({epinephrineIntervalMin: 3 + (index % 3)}),
  switchApp: run =>
    run.services.appLifecycle.isForeground$.next(!run.isForeground()),
  changeClock: (run, {index}) => run.changeClock((index - 30) * 97_000),
};

export const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('speak', 'speak', 'speak', 'tap', 'tapWatch', 'syncWatch'),
    fc.constantFrom(...Object.keys(STEPS)),
  ),
  // Longer than a double tap, which is logged once.
  delayMs: fc.constantFrom(2100, 4000, 9000, 25_000, 61_000, 119_000, 250_000),
  ageMs: fc.nat(200_000),
  utterance: fc.constantFrom(...UTTERANCES),
  content: fc.constantFrom(...TAPPED_CONTENTS),
  index: fc.nat(60),
  fault: fc.oneof(
    {weight: 2, arbitrary: fc.constant(null)},
    {
      weight: 1,
      arbitrary: fc.constantFrom('kill', 'failWrites', 'restoreWrites'),
    },
  ),
  /** How many writes succeed before the fault. */
  writeCount: fc.nat(2),
});

export function applyStep(run, step) {
  const {events} = run.getStore().log$.value;
  STEPS[step.name](run, {
    ...step,
    event: events[step.index % events.length],
    pastMs: run.getTrueNowMs() - step.ageMs,
  });
}
