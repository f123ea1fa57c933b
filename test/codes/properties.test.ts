import fc from 'fast-check';
import {getEntriesToReview} from '@modules/codes/helpers/eventPredicates';
import {applyCodeAction, codeActionArbitrary} from '../factories/codeActions';
import {startTestCode} from '../factories/startTestCode';

const actionsArbitrary = fc.array(codeActionArbitrary, {
  minLength: 5,
  maxLength: 40,
  size: 'max',
});

function playCode(actions) {
  const code = startTestCode();
  actions.forEach(action => applyCodeAction(code, action));
  return code;
}

function assertForRandomCodes(assertCode) {
  fc.assert(
    fc.property(actionsArbitrary, actions =>
      assertCode(playCode(actions), actions),
    ),
  );
}

const getMentionIds = ({events}) =>
  events.flatMap(event => event.mentions.map(mention => mention.id));

test('the incrementally updated log equals the one loaded from storage', () => {
  assertForRandomCodes(code => {
    expect(code.relaunch().codeStore.activeLog$.value).toEqual(code.getLog());
  });
});

test('the log is sorted by time, then by sequence', () => {
  assertForRandomCodes(code => {
    const {events} = code.getLog();
    const sortedEvents = [...events].sort(
      (first, second) =>
        first.occurredAt.epochMs - second.occurredAt.epochMs ||
        first.sequence - second.sequence,
    );
    expect(events).toEqual(sortedEvents);
  });
});

test('the counts equal those of the events', () => {
  assertForRandomCodes(code => {
    expect(code.getState()).toMatchObject({
      eventCount: code.getLiveEvents().length,
      shockCount: code.getLiveEvents('shock').length,
      reviewCount: getEntriesToReview(code.getLog().events).length,
    });
  });
});

test('each watch id is in the log exactly once', () => {
  assertForRandomCodes((code, actions) => {
    const expectedIds = actions
      .filter(action => action.name === 'watch')
      .map(action => `watch-${action.watchId}`);
    const actualIds = getMentionIds(code.getLog()).filter(id =>
      id.startsWith('watch-'),
    );
    expect(actualIds.sort()).toEqual([...new Set(expectedIds)].sort());
  });
});

test('a kill between any two writes loses no saved mention and doubles none', () => {
  fc.assert(
    fc.property(
      actionsArbitrary,
      codeActionArbitrary,
      fc.nat(2),
      (actions, lastAction, writeCount) => {
        const code = playCode(actions);
        const idsBefore = getMentionIds(code.getLog());
        code.storage.failWrites(writeCount);
        applyCodeAction(code, lastAction);
        const expectedIds = getMentionIds(code.getLog()).filter(id =>
          idsBefore.includes(id),
        );
        const ids = getMentionIds(code.relaunch().codeStore.activeLog$.value);
        expect(ids).toEqual(expect.arrayContaining(expectedIds));
        expect(new Set(ids).size).toBe(ids.length);
      },
    ),
  );
});
