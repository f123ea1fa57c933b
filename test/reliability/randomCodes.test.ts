import fc from 'fast-check';
import {
  getCompressionTimer,
  getEpinephrineTimer,
} from '@modules/codes/helpers/timers';
import {applyStep, stepArbitrary} from './support/codeSteps';
import {createCodeRun} from './support/createCodeRun';
import {flushPromises} from './support/launchProcess';
import {predictReadings} from './support/referenceModel';

const CODE_COUNT = 1000;
const WRITE_RETRY_DELAY_MS = 1000;
const TIMEOUT_MS = 600_000;

/** `toEqual` runs only to describe a difference, because it would dominate the run time. */
function expectSameJson(actual, expected) {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) {
    expect(actual).toEqual(expected);
  }
}

function getEvents(run) {
  return run.getStore().log$.value.events;
}

function getMentions(run) {
  return getEvents(run).flatMap(event => event.mentions);
}

function readStoredEvents({services}) {
  return [...services.storage.records]
    .filter(([key]) => key.includes('/event/'))
    .flatMap(([, text]) => JSON.parse(text).value ?? []);
}

function getAppReadings(run, intervalMin) {
  const {alertScheduler, clock} = run.services;
  const {state} = run.getStore().log$.value;
  const nowMs = run.getApp().steadyClock.getNowMs();
  const cycle = getCompressionTimer(state.compressions, nowMs);
  const dose = getEpinephrineTimer(state, intervalMin, nowMs);
  return {
    status: cycle.status,
    cycleRemainingMs:
      cycle.status === 'running' ? cycle.remainingMs - cycle.overdueMs : null,
    pausedMs: cycle.pausedMs ?? null,
    doseCount: dose?.doseCount ?? 0,
    doseAgeMs: dose?.elapsedMs ?? null,
    isDoseDue: dose?.isDue ?? false,
    notifications: alertScheduler
      .getPendingAlerts()
      .map(({id, fireAtMs}) => [id.split(':')[0], fireAtMs - clock.getNowMs()])
      .sort(),
  };
}

function expectModelReadings(run) {
  const intervalMin =
    run.getApp().settingsStore.settings$.value.epinephrineIntervalMin;
  expectSameJson(
    getAppReadings(run, intervalMin),
    predictReadings({
      events: run.isSaved() ? readStoredEvents(run) : getEvents(run),
      intervalMin,
      isForeground: run.isForeground(),
      nowMs: run.getTrueNowMs(),
    }),
  );
}

function expectEachSavedMentionOnce(run) {
  const mentions = getMentions(run);
  const ids = mentions.map(({id}) => id);
  const countMatches = ({source, label, occurredAtMs}) =>
    mentions.filter(
      mention =>
        mention.source === source &&
        mention.content.label === label &&
        mention.occurredAt.epochMs === occurredAtMs &&
        mention.correctedMentionId === undefined,
    ).length;
  expectSameJson(ids, [...new Set(ids)]);
  expectSameJson(
    run.savedMentions.filter(saved => countMatches(saved) !== 1),
    [],
  );
  expectSameJson(
    [...run.acknowledgedIds].filter(id => !ids.includes(id)),
    [],
  );
}

function killAndRelaunch(run) {
  const wasSaved = run.isSaved();
  const events = getEvents(run);
  run.relaunchApp();
  if (wasSaved) {
    expect(getEvents(run)).toEqual(events);
  }
  expectSameJson([...run.getApp().repository.unreadableRecords$.value], []);
}

async function runStep(run, step) {
  run.services.clock.advance(step.delayMs);
  if (step.fault === 'restoreWrites') {
    run.restoreWrites();
  } else if (step.fault !== null) {
    run.failWrites(step.writeCount);
  }
  applyStep(run, step);
  run.updateLedger();
  await flushPromises();
  if (step.fault === 'kill') {
    killAndRelaunch(run);
    await flushPromises();
  }
  expectEachSavedMentionOnce(run);
  expectModelReadings(run);
}

async function runCode(steps, startWriteCount) {
  const run = createCodeRun();
  run.failWrites(startWriteCount);
  run.getApp().codeStore.startCode();
  run.relaunchApp();
  run.getApp().codeStore.startCode();
  for (const step of steps) {
    await runStep(run, step);
  }

  run.restoreWrites();
  run.services.clock.advance(WRITE_RETRY_DELAY_MS);
  run.syncWatch();
  expect([...run.acknowledgedIds].sort()).toEqual(
    run.watchEvents.map(({id}) => id).sort(),
  );
  run.updateLedger();
  killAndRelaunch(run);
  expectEachSavedMentionOnce(run);

  run.getStore().endCode('rosc');
  await flushPromises();
  expect(run.services.alertScheduler.getPendingAlerts()).toEqual([]);
  expect(run.getApp().codeStore.codeList$.value.codes).toHaveLength(1);
}

test(
  '1,000 random codes with kills and failed writes keep each saved mention once, and match the reference model',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {minLength: 10, maxLength: 40, size: 'max'}),
        fc.nat(5),
        runCode,
      ),
      {numRuns: CODE_COUNT},
    ),
  TIMEOUT_MS,
);
