import {
  createDrugContent,
  createFluidContent,
  createPulseCheckContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {createDebrief} from '@modules/debrief/helpers/createDebrief';
import {createSummary} from '@modules/debrief/helpers/export/createSummary';
import {startTestCode} from '../factories/startTestCode';

export const EPINEPHRINE = createDrugContent('epinephrine', {dose: 1});

/** Pauses at `pauseSeconds`, finds VF, and shocks at `shockSeconds`, which restarts compressions. */
export function shockVf(code, pauseSeconds, shockSeconds) {
  code.tapEvent(pauseSeconds, createPulseCheckContent());
  code.tapEvent(pauseSeconds + 2, createRhythmContent('vf'));
  return code.tapEvent(shockSeconds, createShockContent(200)).event;
}

/** Pauses at `pauseSeconds` and finds PEA at `rhythmSeconds`, which restarts compressions. */
export function findPea(code, pauseSeconds, rhythmSeconds) {
  code.tapEvent(pauseSeconds, createPulseCheckContent());
  code.tapEvent(rhythmSeconds, createRhythmContent('pea'));
}

export function endCodeAt(code, offsetSeconds, outcome) {
  code.advanceTo(offsetSeconds);
  code.store.endCode(outcome);
  return code;
}

export function createVfCode() {
  const code = startTestCode();
  shockVf(code, 82, 91);
  shockVf(code, 211, 227);
  code.tapEvent(276, EPINEPHRINE);
  shockVf(code, 347, 355);
  code.tapEvent(400, createDrugContent('amiodarone', {dose: 300}));
  code.tapEvent(516, EPINEPHRINE);
  code.tapEvent(594, createPulseCheckContent());
  code.tapEvent(600, createRoscContent());
  code.tapEvent(700, createFluidContent('normalSaline', 1000));
  return endCodeAt(code, 1080, 'rosc');
}

export function getDebrief(code) {
  return createDebrief(code.getLog(), code.clock.getNowMs());
}

export function getSummary(code, includesVoiceNotes = false) {
  const nowMs = code.clock.getNowMs();
  return createSummary(code.getLog(), {nowMs, includesVoiceNotes});
}
