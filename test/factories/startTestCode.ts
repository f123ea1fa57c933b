import {describeEvent} from '@modules/codes/helpers/describeEvent';
import {isVoided} from '@modules/codes/helpers/eventPredicates';
import {createTestCodeStore, getTimeMs} from './createTestCodeStore';

/** Starts a code. Each action takes its offset in seconds, and first moves the clock there. */
export function startTestCode(app = createTestCodeStore()) {
  const store = app.codeStore.startCode();

  function advanceTo(offsetSeconds) {
    app.clock.advance(getTimeMs(offsetSeconds) - app.clock.getNowMs());
  }

  function recordAt(offsetSeconds, input) {
    advanceTo(offsetSeconds);
    return store.recordEvent(input);
  }

  const getLog = () => store.log$.value;
  const getLiveEvents = type =>
    getLog().events.filter(
      event => !isVoided(event) && (!type || event.type === type),
    );

  return {
    ...app,
    store,
    advanceTo,
    getLog,
    getState: () => getLog().state,
    /** The non-voided events, optionally of one type. */
    getLiveEvents,
    getDescriptions: type =>
      getLiveEvents(type).map(event => describeEvent(event)),

    tapEvent: (offsetSeconds, content) =>
      recordAt(offsetSeconds, {content, source: 'tap'}),
    speakEvent: (offsetSeconds, content, kind = 'completion', cues = {}) =>
      recordAt(offsetSeconds, {
        content,
        source: 'voice',
        cues: {kind, ...cues},
      }),
    longPressDrug(offsetSeconds, drugId) {
      advanceTo(offsetSeconds);
      return store.recordDefaultDose(drugId);
    },
  };
}
