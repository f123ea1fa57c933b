import type {EventContent, MentionKind} from '@modules/codes/eventContent';
import {
  createAccessContent,
  createAirwayContent,
  createCompressionsContent,
  createDiagnosticContent,
  createDrugContent,
  createFluidContent,
  createNoteContent,
  createObservationContent,
  createProcedureContent,
  createPulseCheckContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {Rhythm} from '@modules/catalog/types';

/** An action, and its offset in seconds from the start of the code. */
export type Step = [
  offsetSeconds: number,
  runStep: (store: CodeLogStore) => void,
];

function tapEvent(offsetSeconds: number, content: EventContent): Step {
  return [offsetSeconds, store => store.recordEvent({content, source: 'tap'})];
}

function speakEvent(
  offsetSeconds: number,
  rawTranscript: string,
  content: EventContent,
  kind: MentionKind = 'completion',
): Step {
  const input = {content, rawTranscript, cues: {kind}};
  return [
    offsetSeconds,
    store => store.recordEvent({...input, source: 'voice'}),
  ];
}

/** A pulse check that finds `rhythm`, and the shock if `energyJ` is given. */
function checkPulse(offsetSeconds: number, rhythm: Rhythm, energyJ?: number) {
  const steps = [
    tapEvent(offsetSeconds, createPulseCheckContent()),
    tapEvent(offsetSeconds + 6, createRhythmContent(rhythm)),
  ];
  return energyJ === undefined
    ? steps
    : [...steps, tapEvent(offsetSeconds + 9, createShockContent(energyJ))];
}

/** Applies `applyCorrection` to the latest entry. */
function correctLatestEntry(
  offsetSeconds: number,
  applyCorrection: (store: CodeLogStore, eventId: string) => void,
): Step {
  return [
    offsetSeconds,
    store => {
      const {latestEntry} = store.log$.value.state;
      if (latestEntry) {
        applyCorrection(store, latestEntry.id);
      }
    },
  ];
}

const EPINEPHRINE = createDrugContent('epinephrine', {dose: 1});
const AMIODARONE = createDrugContent('amiodarone', {dose: 300});

/** Has merged mentions, notes, an edit, a voided event and an unconfirmed order. */
export const VF_ARREST: Step[] = [
  ...checkPulse(76, 'vf', 200),
  speakEvent(
    130,
    'IO in the right tibia',
    createAccessContent('io', 'right tibia'),
  ),
  ...checkPulse(205, 'vf', 200),
  speakEvent(258, 'give 1 mg epi', EPINEPHRINE, 'order'),
  speakEvent(262, '1 mg epi', EPINEPHRINE, 'readBack'),
  speakEvent(276, 'epi is in', createDrugContent('epinephrine')),
  ...checkPulse(335, 'vf', 300),
  speakEvent(372, 'patient is intubated', createAirwayContent('intubation')),
  tapEvent(391, createAirwayContent('tubeConfirmation')),
  speakEvent(398, 'end tidal is 18', createDiagnosticContent('etco2', 18)),
  speakEvent(410, 'give amiodarone 300', AMIODARONE, 'order'),
  speakEvent(432, 'amiodarone 300 is in', AMIODARONE),
  speakEvent(
    448,
    'family is in the waiting room',
    createNoteContent('family is in the waiting room'),
  ),
  ...checkPulse(466, 'vt', 360),
  tapEvent(490, createDrugContent('sodiumBicarbonate', {dose: 50})),
  correctLatestEntry(494, (store, eventId) => store.undoEvent(eventId)),
  tapEvent(512, createDrugContent('epinephrine', {dose: 1, route: 'IO'})),
  speakEvent(
    560,
    'give 2 grams of mag',
    createDrugContent('magnesiumSulfate', {dose: 2}),
    'order',
  ),
  speakEvent(597, 'pulse check', createPulseCheckContent()),
  speakEvent(605, 'we have a pulse', createRoscContent()),
  tapEvent(621, createRhythmContent('sinusTachycardia')),
  tapEvent(668, createObservationContent('bloodPressure', '92/54')),
  tapEvent(790, createFluidContent('normalSaline', 500)),
  correctLatestEntry(815, (store, eventId) =>
    store.editEvent(eventId, {
      content: createFluidContent('normalSaline', 1000),
    }),
  ),
  tapEvent(838, createDiagnosticContent('ecg')),
  tapEvent(905, createNoteContent('ST elevation in V2-V4, cardiology called')),
  tapEvent(980, createProcedureContent('cathLab')),
];

const ASYSTOLE_CYCLE_COUNT = 15;
const CYCLE_SECONDS = 128;

export const ASYSTOLE_ARREST: Step[] = [
  ...Array.from({length: ASYSTOLE_CYCLE_COUNT}, (_, index) => {
    const offsetSeconds = 50 + index * CYCLE_SECONDS;
    const steps = checkPulse(offsetSeconds, index < 3 ? 'pea' : 'asystole');
    return index % 2 === 1
      ? [...steps, tapEvent(offsetSeconds + 30, EPINEPHRINE)]
      : steps;
  }).flat(),
  tapEvent(20, createAirwayContent('bagMask')),
  tapEvent(140, createAccessContent('iv', 'left arm')),
  tapEvent(400, createAirwayContent('supraglottic')),
  tapEvent(520, createDrugContent('calciumChloride', {dose: 1})),
  tapEvent(640, createDiagnosticContent('glucose', 112)),
  tapEvent(1500, createDiagnosticContent('ultrasound')),
  tapEvent(1970, createCompressionsContent('pause')),
];

export const VT_ARREST: Step[] = [
  ...checkPulse(48, 'vt', 200),
  ...checkPulse(178, 'pea'),
  tapEvent(210, EPINEPHRINE),
  tapEvent(305, createPulseCheckContent()),
  tapEvent(311, createRoscContent()),
  tapEvent(322, createRhythmContent('atrialFibrillation')),
  tapEvent(380, createObservationContent('bloodPressure', '104/62')),
];
