import {createTranscriptHandler} from '@modules/voice/observables/createTranscriptHandler';
import {getTimeMs} from '../factories/createTestCodeStore';
import {startTestCode} from '../factories/startTestCode';

/** Starts a code, and speaks `script`, a list of `[offsetSeconds, text]`. */
export function startVoiceCode(...script) {
  const code = startTestCode();
  const handleTranscript = createTranscriptHandler(code);

  function speakText(offsetSeconds, text) {
    code.advanceTo(offsetSeconds);
    return handleTranscript(text, getTimeMs(offsetSeconds));
  }

  script.forEach(([offsetSeconds, text]) => speakText(offsetSeconds, text));
  return {...code, speakText};
}
