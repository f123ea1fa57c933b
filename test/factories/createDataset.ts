import {createStores} from '@app/createStores';
import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@helpers/timeUnits';
import {createEmptyPlan} from '@modules/crrt/helpers/planTransitions';
import {createTranscriptHandler} from '@modules/voice/observables/createTranscriptHandler';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createFakeOutputs} from '../../dev/fakes/createFakeOutputs';
import {createFakePermissions} from '../../dev/fakes/createFakePermissions';
import {createFakeSpeechRecognizer} from '../../dev/fakes/createFakeSpeechRecognizer';
import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';

const START_MS = Date.UTC(2027, 0, 7, 15);
const UTTERANCE_INTERVAL_MS = 15 * SECOND_MS;
const ENDED_CODE_EVENT_COUNT = 20;

/** One cycle of an arrest as heard in the room, repeated to any length. */
const UTTERANCES = [
  'give one of epi',
  'one milligram of epi is in',
  'somebody page the attending',
  'end tidal is 18',
  'IO in the left tibia',
  'hold compressions for a pulse check',
  'still in v fib',
  'shock delivered at 200 joules',
  'amiodarone 150 milligrams given',
  'do we have a potassium back yet',
  'a liter of saline is running',
  'blood sugar is 140',
  'patient is intubated',
];

function writeCode({codeStore}, clock, eventCount) {
  const {log$} = codeStore.startCode();
  const handleTranscript = createTranscriptHandler({codeStore});
  for (let index = 0; log$.value.events.length < eventCount; index += 1) {
    clock.advance(UTTERANCE_INTERVAL_MS);
    handleTranscript(UTTERANCES[index % UTTERANCES.length], clock.getNowMs());
  }
}

function writeBag({bagStore, dripPresetStore}, bedId, index, hungAt) {
  const presets = dripPresetStore.presets$.value;
  const {drug, amount, amountUnit, volumeMl, doseUnit} =
    presets[index % presets.length];
  bagStore.addBag({
    bedId,
    kind: 'drip',
    isEffluent: false,
    name: drug,
    volumeMl,
    concentration: {amount, amountUnit, volumeMl},
    doseUnit,
    rateMlH: 2 + (index % 7),
    hungAt,
  });
}

/** A bed with `itemCount` each of drips, scheduled CRRT volumes and reminders. */
function writeBed(stores, clock, bedId, itemCount) {
  const indices = Array.from({length: itemCount}, (_, index) => index);
  const getTime = offsetMs => createTimestamp(clock.getNowMs() + offsetMs);
  const getDueTime = index => getTime(3 * HOUR_MS + index * 10 * MINUTE_MS);

  for (const index of indices) {
    writeBag(stores, bedId, index, getTime(0));
    stores.reminderStore.addReminder(bedId, {
      title: `Lab draw ${index + 1}`,
      dueAt: getDueTime(index),
      repeatIntervalMin: index % 2 === 0 ? 240 : null,
    });
  }
  stores.crrtStore.savePlan({
    ...createEmptyPlan(bedId),
    window: {
      goalNetMl: -1500,
      startedAt: getTime(-4 * HOUR_MS),
      endsAt: getTime(20 * HOUR_MS),
      balanceToDateMl: -220,
      balanceRecordedAt: getTime(0),
      downtimeMin: 20,
    },
    ioItems: [{category: 'urine', direction: 'out', name: null, rateMlH: 15}],
    scheduledVolumes: indices.map(index => ({
      id: `${bedId}-volume-${index}`,
      kind: 'antibiotic',
      name: '',
      volumeMl: 50,
      dueAt: getDueTime(index),
      status: 'pending',
    })),
  });
}

/** Writes through the app's stores. Returns the options of `createTestServices`. */
export function createDataset({
  endedCodeCount = 0,
  activeEventCount = 0,
  bedCount = 0,
  itemsPerBed = 0,
  customPresetCount = 0,
}) {
  const records = new Map();
  const clock = createFakeClock(START_MS);
  let idCount = 0;
  const stores = createStores({
    ...createFakeOutputs(),
    clock,
    createId: () => `stored-${(idCount += 1)}`,
    speechRecognizer: createFakeSpeechRecognizer(
      clock,
      createFakePermissions(),
    ),
    storage: createMemoryStorage(records),
  });

  for (let index = 0; index < endedCodeCount; index += 1) {
    writeCode(stores, clock, ENDED_CODE_EVENT_COUNT);
    stores.codeStore.getActiveStore().endCode(index % 3 ? 'death' : 'rosc');
    clock.advance(17 * HOUR_MS);
  }
  if (activeEventCount > 0) {
    writeCode(stores, clock, activeEventCount);
  }
  for (let index = 0; index < bedCount; index += 1) {
    const {id} = stores.bedStore.addBed({label: `ICU ${index}`, weightKg: 72});
    stores.bedStore.selectBed(id);
    writeBed(stores, clock, id, itemsPerBed);
  }
  for (let index = 0; index < customPresetCount; index += 1) {
    const [preset] = stores.dripPresetStore.presets$.value;
    stores.dripPresetStore.savePreset({...preset, drug: `Unit mix ${index}`});
  }

  return {
    localTime: new Date(clock.getNowMs()).toISOString(),
    records: Object.fromEntries(records),
  };
}
