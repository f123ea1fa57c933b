import type {Stores} from '@app/createStores';
import {
  createAccessContent,
  createAirwayContent,
  createDiagnosticContent,
  createDrugContent,
  createFluidContent,
  createNoteContent,
  createObservationContent,
  createPulseCheckContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
  createVoiceGapContent,
} from '@modules/codes/helpers/createContent';
import type {EventInput} from '@modules/codes/types';
import type {FixtureServices} from './FixtureServices';

const STEP_MS = 20_000;

/** A code with every type and source of event, and every kind of correction. */
export function writeEndedCode(
  {codeStore, steadyClock}: Stores,
  {clock, speechRecognizer}: FixtureServices,
) {
  const store = codeStore.startCode();

  function recordEvent(
    content: EventInput['content'],
    source: EventInput['source'] = 'tap',
  ): string {
    clock.advance(STEP_MS);
    return store.recordEvent({content, source}).event.id;
  }

  function speakPhrases(...phrases: string[]) {
    for (const phrase of phrases) {
      clock.advance(STEP_MS / 4);
      speechRecognizer.emitTranscript(phrase);
    }
  }

  recordEvent(createPulseCheckContent());
  recordEvent(createRhythmContent('vf'));
  recordEvent(createShockContent(), 'watch');
  store.backChartEvent(
    createAccessContent('io', 'left tibia'),
    steadyClock.getNowMs() - STEP_MS / 2,
  );
  speakPhrases('give epi', 'epi is in', 'one of epi', 'scratch that');
  speakPhrases('give amio one fifty', 'no three hundred', 'call the family');
  store.editEvent(recordEvent(createFluidContent('normalSaline', 500)), {
    content: createFluidContent('normalSaline', 1000),
  });
  store.voidEvent(recordEvent(createDrugContent('atropine', {dose: 1})));
  store.deleteNote(recordEvent(createNoteContent('Wrong chart')));
  store.convertNote(recordEvent(createNoteContent('tubed')), 'intubated', [
    {content: createAirwayContent('intubation')},
  ]);
  recordEvent(createDiagnosticContent('etco2', 18));
  const timer = store.startProcedureTimer('Central line');
  recordEvent(createVoiceGapContent(15_000), 'voice');
  store.stopProcedureTimer(timer.id);
  recordEvent(createRoscContent());
  recordEvent(createObservationContent('bloodPressure', '92/54'));
  store.updateDetails({location: 'ICU', isWitnessed: true, recorder: 'RN 2'});
  store.endCode('rosc');
}
