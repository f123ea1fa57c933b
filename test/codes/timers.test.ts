import {
  createCompressionsContent,
  createDrugContent,
  createNoteContent,
  createPulseCheckContent,
  createRoscContent,
} from '@modules/codes/helpers/createContent';
import {
  getElapsedMs,
  getCompressionTimer,
  getEpinephrineTimer,
} from '@modules/codes/helpers/timers';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {undoLatestEntry} from '../factories/logCommands';

const EPINEPHRINE = createDrugContent('epinephrine');

let code;
beforeEach(() => {
  code = startTestCode();
});

const readCompressionTimer = seconds =>
  getCompressionTimer(code.getState().compressions, getTimeMs(seconds));
const readEpinephrineTimer = seconds =>
  getEpinephrineTimer(code.getState(), 4, getTimeMs(seconds));
const getAlertTimes = () =>
  Object.fromEntries(
    code.codeStore.alerts$.value.map(alert => [
      alert.id.replace(`:${code.store.codeId}`, ''),
      alert.fireAtMs,
    ]),
  );

describe('the compression timer', () => {
  test.each([
    [0, 'counting', 120, 0],
    [104, 'counting', 16, 0],
    [105, 'charge', 15, 0],
    [120, 'overdue', 0, 0],
    [150, 'overdue', 0, 30],
  ])('at %i s is %s', (seconds, phase, remainingSeconds, overdueSeconds) => {
    expect(readCompressionTimer(seconds)).toMatchObject({
      phase,
      remainingMs: remainingSeconds * 1000,
      overdueMs: overdueSeconds * 1000,
    });
  });

  test('a pause shows its length and warns from 10 s', () => {
    code.tapEvent(120, createPulseCheckContent());
    expect(readCompressionTimer(129).isLongPause).toBe(false);
    expect(readCompressionTimer(130)).toMatchObject({
      pausedMs: 10000,
      isLongPause: true,
    });
  });

  test('each restart begins a numbered cycle', () => {
    code.tapEvent(120, createPulseCheckContent());
    code.tapEvent(128, createCompressionsContent('start'));
    expect(readCompressionTimer(128)).toMatchObject({
      cycleNumber: 2,
      remainingMs: 120000,
    });
  });
});

describe('the epinephrine timer', () => {
  test('is null before the first dose', () => {
    expect(readEpinephrineTimer(300)).toBeNull();
  });

  test('is due once the interval has passed', () => {
    code.speakEvent(60, EPINEPHRINE, 'order');
    expect(readEpinephrineTimer(299).isDue).toBe(false);
    expect(readEpinephrineTimer(300).isDue).toBe(true);
  });

  test('returns to the previous dose when the latest is voided', () => {
    code.speakEvent(60, EPINEPHRINE);
    code.store.voidEvent(code.speakEvent(300, EPINEPHRINE).event.id);
    expect(readEpinephrineTimer(300)).toMatchObject({
      doseCount: 1,
      elapsedMs: 240000,
    });
  });

  test('is not reset by a back-charted earlier dose', () => {
    code.speakEvent(300, EPINEPHRINE);
    code.store.backChartEvent(EPINEPHRINE, getTimeMs(60));
    expect(readEpinephrineTimer(300)).toMatchObject({
      doseCount: 2,
      elapsedMs: 0,
    });
  });

  test('is not due during ROSC', () => {
    code.speakEvent(60, EPINEPHRINE);
    code.speakEvent(120, createRoscContent());
    expect(readEpinephrineTimer(600).isDue).toBe(false);
  });
});

describe('alerts', () => {
  beforeEach(() => code.speakEvent(60, EPINEPHRINE));

  test('follow the timers, and remain once past due', () => {
    code.speakEvent(900, createNoteContent('looks pale'));
    expect(getAlertTimes()).toEqual({
      charge: getTimeMs(105),
      compression: getTimeMs(120),
      epinephrine: getTimeMs(300),
    });
  });

  test('only the charge alert is a cue', () => {
    const cues = code.codeStore.alerts$.value.filter(alert => alert.isCue);
    expect(cues.map(cue => cue.fireAtMs)).toEqual([getTimeMs(105)]);
  });

  test('a pause cancels the compression alerts', () => {
    code.tapEvent(70, createPulseCheckContent());
    expect(Object.keys(getAlertTimes())).toEqual(['epinephrine']);
  });

  test('ROSC cancels them, and a re-arrest brings them back', () => {
    code.tapEvent(70, createRoscContent());
    expect(getAlertTimes()).toEqual({});
    code.tapEvent(200, createCompressionsContent('start'));
    expect(getAlertTimes()).toMatchObject({
      compression: getTimeMs(320),
      epinephrine: getTimeMs(300),
    });
  });

  test('the end of the code cancels them', () => {
    code.store.endCode('death');
    expect(getAlertTimes()).toEqual({});
  });

  test('follow the interval setting', () => {
    code.settingsStore.updateSettings({epinephrineIntervalMin: 3});
    expect(getAlertTimes().epinephrine).toBe(getTimeMs(240));
  });

  test('are not emitted again for an unrelated event', () => {
    const alerts = code.codeStore.alerts$.value;
    code.speakEvent(70, createNoteContent('looks pale'));
    expect(code.codeStore.alerts$.value).toBe(alerts);
  });
});

describe('after the clock moves back', () => {
  beforeEach(() => {
    code.speakEvent(600, EPINEPHRINE);
    code.clock.setTime(getTimeMs(-3600));
  });

  test('no timer is negative', () => {
    expect(readCompressionTimer(-3600).remainingMs).toBe(120000);
    expect(readEpinephrineTimer(-3600).elapsedMs).toBe(0);
    expect(getElapsedMs(getTimeMs(0), getTimeMs(-3600))).toBe(0);
  });

  test('a new event sorts last, drives the timers and is flagged', () => {
    const {event} = code.tapEvent(-3590, createPulseCheckContent());
    expect(code.getLog().events.at(-1)).toBe(event);
    expect(event.reviewReasons).toContain('clockChanged');
    expect(readCompressionTimer(-3585).pausedMs).toBe(5000);
  });

  test('a new dose does not merge into an old one at the same reading', () => {
    code.speakEvent(-3590, createNoteContent('looks pale'));
    expect(code.speakEvent(610, EPINEPHRINE).status).toBe('created');
  });

  test('the order survives a relaunch', () => {
    code.speakEvent(-3590, EPINEPHRINE);
    const store = code.relaunch().codeStore.getActiveStore();
    const {event} = store.recordDefaultDose('amiodarone');
    expect(store.log$.value.events.at(-1)).toBe(event);
  });

  test('the code does not end before its last event', () => {
    const {endedAt} = code.store.endCode('rosc').value;
    expect(endedAt.epochMs).toBe(getTimeMs(600));
  });
});

describe('procedure timers', () => {
  const getTimers = () => code.getLog().procedureTimers;

  test('the start and the stop reach the log', () => {
    const timer = code.store.startProcedureTimer('Intubation');
    code.advanceTo(45);
    code.store.stopProcedureTimer(timer.id);
    expect(code.getDescriptions('procedure')).toEqual([
      'Intubation timer started',
      'Intubation timer stopped at 0:45',
    ]);
  });

  test('a running timer survives a relaunch', () => {
    const timer = code.store.startProcedureTimer('Intubation');
    const {procedureTimers} = code.relaunch().codeStore.activeLog$.value;
    expect(procedureTimers).toEqual([timer]);
  });

  test('a running timer is not started twice', () => {
    code.store.startProcedureTimer('Intubation');
    code.advanceTo(10);
    code.store.startProcedureTimer('intubation');
    expect(getTimers()).toHaveLength(1);
  });

  test('undoing the stop resumes the timer, and undoing the start removes it', () => {
    const timer = code.store.startProcedureTimer('Intubation');
    code.store.stopProcedureTimer(timer.id);
    undoLatestEntry(code.store);
    expect(getTimers()).toEqual([timer]);
    undoLatestEntry(code.store);
    expect(getTimers()).toEqual([]);
  });
});
