import {
  createCompressionsContent,
  createPulseCheckContent,
  createRhythmContent,
  createRoscContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';
import {undoLatestEntry} from '../factories/logCommands';

const CARDIOVERSION = createShockContent(100, {isSynchronized: true});

let code;
beforeEach(() => {
  code = startTestCode();
});

const getStatus = () => code.getState().compressions.status;

test('a pulse check that merges into a plain pause is pending', () => {
  code.speakEvent(120, createCompressionsContent('pause'), 'order');
  code.speakEvent(122, createPulseCheckContent(), 'readBack');
  expect(code.getState()).toMatchObject({
    isPulseCheckPending: true,
    compressions: {sinceMs: getTimeMs(120)},
  });
});

test('a shock without a pulse check leaves the cycle running', () => {
  code.tapEvent(60, createShockContent(200));
  expect(code.getState().compressions.sinceMs).toBe(getTimeMs(0));
});

describe('during a pulse check', () => {
  beforeEach(() => code.tapEvent(120, createPulseCheckContent()));

  test.each([
    ['tapEvent', createRhythmContent('pea')],
    ['speakEvent', createRhythmContent('asystole')],
    ['tapEvent', createShockContent(200)],
    ['speakEvent', createShockContent()],
  ])('%s with %j restarts compressions', (action, content) => {
    code[action](126, content);
    expect(code.getState()).toMatchObject({
      isPulseCheckPending: false,
      compressions: {status: 'running', sinceMs: getTimeMs(126)},
    });
  });

  test('VF and an ordered shock wait for "shock delivered"', () => {
    code.speakEvent(123, createRhythmContent('vf'));
    code.speakEvent(126, createShockContent(200), 'order');
    expect(code.getState().isPulseCheckPending).toBe(true);
    code.speakEvent(129, createShockContent());
    expect(code.getDescriptions().slice(2)).toEqual([
      'VF',
      'Shock 1 · 200 J',
      'Compressions started',
    ]);
  });

  test('"No shock" logs the rhythm and restarts compressions now', () => {
    code.advanceTo(130);
    code.store.recordRhythmWithoutShock('vt', getTimeMs(125));
    expect(code.getDescriptions().slice(2)).toEqual([
      'VT',
      'Compressions started',
    ]);
    expect(code.getState().compressions.sinceMs).toBe(getTimeMs(130));
  });

  test('cardioversion never starts compressions', () => {
    code.tapEvent(126, CARDIOVERSION);
    expect(getStatus()).toBe('paused');
  });

  test('"shock delivered" completes an ordered cardioversion', () => {
    code.speakEvent(124, CARDIOVERSION, 'order');
    code.speakEvent(128, createShockContent());
    expect(code.getDescriptions('shock')).toEqual(['Cardioversion · 100 J']);
    expect(getStatus()).toBe('paused');
  });

  test('a back-charted rhythm does not restart compressions', () => {
    code.advanceTo(130);
    code.store.backChartEvent(createRhythmContent('pea'), getTimeMs(125));
    expect(getStatus()).toBe('paused');
  });

  test('ROSC ends the check and leaves compressions paused', () => {
    code.speakEvent(126, createRoscContent());
    expect(code.getState().isPulseCheckPending).toBe(false);
    expect(getStatus()).toBe('paused');
  });

  test('undo voids the shock with its restart, and restore brings both back', () => {
    code.tapEvent(126, createShockContent(200));
    const undoneEvent = undoLatestEntry(code.store);
    expect(undoneEvent.type).toBe('shock');
    expect(code.getState().isPulseCheckPending).toBe(true);
    code.store.restoreEvent(undoneEvent.id);
    expect(getStatus()).toBe('running');
  });

  test('undo leaves a restart that somebody announced', () => {
    const {event} = code.tapEvent(126, createShockContent(200));
    code.speakEvent(128, createCompressionsContent('start'));
    code.store.undoEvent(event.id);
    expect(getStatus()).toBe('running');
  });

  test('"Entered in error" on the shock leaves the restart', () => {
    code.store.voidEvent(code.tapEvent(126, createShockContent(200)).event.id);
    expect(getStatus()).toBe('running');
  });
});

describe('during ROSC', () => {
  beforeEach(() => code.tapEvent(100, createRoscContent()));

  const isInRosc = () => code.getState().roscEvent !== null;

  test('compressions are paused', () => {
    expect(getStatus()).toBe('paused');
    expect(code.getState().roscEvent.occurredAt.epochMs).toBe(getTimeMs(100));
  });

  test('starting compressions is a re-arrest, and a code can have several', () => {
    code.tapEvent(130, createCompressionsContent('start'));
    code.tapEvent(160, createRoscContent());
    code.tapEvent(180, createCompressionsContent('start'));
    expect(code.getDescriptions().slice(1)).toEqual([
      'ROSC',
      'Lost pulse, compressions started',
      'ROSC',
      'Lost pulse, compressions started',
    ]);
  });

  test.each([createRhythmContent('asystole'), createShockContent(200)])(
    'a spoken $label is flagged and starts nothing',
    content => {
      const {event} = code.speakEvent(200, content);
      expect(event.reviewReasons).toEqual(['duringRosc']);
      expect(isInRosc()).toBe(true);
    },
  );

  test.each([createRhythmContent('pea'), createShockContent(200)])(
    'a tapped $label is a re-arrest',
    content => {
      code.tapEvent(200, content);
      expect(isInRosc()).toBe(false);
    },
  );

  test.each([createRhythmContent('vt'), CARDIOVERSION])(
    'a tapped $label is not a re-arrest',
    content => {
      code.tapEvent(200, content);
      expect(isInRosc()).toBe(true);
    },
  );

  test('spoken PEA after a pulse check is a re-arrest', () => {
    code.speakEvent(200, createPulseCheckContent());
    code.speakEvent(205, createRhythmContent('pea'));
    expect(isInRosc()).toBe(false);
  });

  test.each([createRoscContent(), createRhythmContent('sinus'), CARDIOVERSION])(
    '$label answers a pulse check without a second ROSC',
    content => {
      code.speakEvent(300, createPulseCheckContent());
      code.speakEvent(305, content);
      expect(code.getState().isPulseCheckPending).toBe(false);
      expect(code.getLiveEvents('rosc')).toHaveLength(1);
    },
  );

  test('an answered pulse check can be followed by another', () => {
    code.tapEvent(300, createPulseCheckContent());
    code.tapEvent(305, createRoscContent());
    code.tapEvent(320, createPulseCheckContent());
    expect(code.getState().isPulseCheckPending).toBe(true);
  });

  test('undoing ROSC resumes the cycle', () => {
    undoLatestEntry(code.store);
    expect(code.getState().compressions).toMatchObject({
      status: 'running',
      sinceMs: getTimeMs(0),
    });
  });
});
