import {
  createAccessContent,
  createDiagnosticContent,
  createDrugContent,
  createNoteContent,
  createPulseCheckContent,
  createRhythmContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {startTestCode} from '../factories/startTestCode';

const CYCLE_SECONDS = 130;

/** Runs VF cycles with notes, edits, late entries and errors until the log has `eventCount` events. */
export function createLongCode(eventCount, code = startTestCode()) {
  const {store, tapEvent, speakEvent, getLog, clock} = code;
  const steps = [
    start => tapEvent(start + 10, createDiagnosticContent('etco2', 18)),
    start => tapEvent(start + 15, createNoteContent('Compressor changed')),
    (start, cycle) => {
      const content = createDrugContent('epinephrine', {dose: 1});
      if (cycle % 2 === 1) {
        speakEvent(start + 30, content, cycle === 5 ? 'order' : 'completion');
      } else if (cycle % 6 === 0) {
        const site = createAccessContent('io', 'right tibia');
        code.advanceTo(start + 30);
        store.backChartEvent(site, clock.getNowMs() - 5000);
      } else {
        const drug = createDrugContent('lidocaine', {dose: 100});
        const {id} = tapEvent(start + 30, drug).event;
        return cycle % 6 === 2
          ? store.voidEvent(id)
          : store.editEvent(id, {content: {...drug, dose: 50}});
      }
    },
    start => tapEvent(start + 100, createPulseCheckContent()),
    start => tapEvent(start + 105, createRhythmContent('vf')),
    (start, cycle) =>
      tapEvent(start + 106 + (cycle % 6), createShockContent(200)),
  ];
  for (let index = 0; getLog().events.length < eventCount; index += 1) {
    const cycle = Math.floor(index / steps.length);
    steps[index % steps.length](cycle * CYCLE_SECONDS, cycle);
  }
  clock.advance(20_000);
  store.endCode('transferred');
  return code;
}
