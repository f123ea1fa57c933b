import {createNoteContent} from '@modules/codes/helpers/createContent';
import type {CodeStore} from '@modules/codes/observables/createCodeStore';
import type {PendingContext} from '../helpers/followUps';
import {parseTranscript} from '../helpers/parseTranscript';
import type {ParsedTranscript} from '../types';
import {applyVoiceCommand} from './applyVoiceCommand';

type HandledTranscript = ParsedTranscript & {
  /** True if a clinical event was logged, changed or removed. A note is none. */
  hasClinicalEffect: boolean;
};

/** Returns the function that applies each final result to the active code. */
export function createTranscriptHandler({codeStore}: {codeStore: CodeStore}) {
  let codeId: string | undefined;
  let pending: PendingContext = {};
  let followsEvent = false;

  /** Returns null, and logs nothing, if `text` is blank or no code is active. */
  return function handleTranscript(
    text: string,
    endedAtMs: number,
  ): HandledTranscript | null {
    const store = codeStore.getActiveStore();
    if (!store || text.trim() === '') {
      return null;
    }
    if (store.codeId !== codeId) {
      codeId = store.codeId;
      pending = {};
      followsEvent = false;
    }
    const parsed = parseTranscript(text);
    if (parsed.questionedDrugIds.length > 0) {
      pending.question = {
        drugIds: parsed.questionedDrugIds,
        spokenAtMs: endedAtMs,
      };
    }
    const utterance = {
      store,
      pending,
      followsEvent,
      rawTranscript: text,
      spokenAtMs: endedAtMs,
    };
    const hasClinicalEffect = parsed.commands
      .map(command => applyVoiceCommand(utterance, command))
      .includes(true);
    followsEvent = hasClinicalEffect;
    if (!hasClinicalEffect && parsed.drugIds.length > 0) {
      pending.dose = undefined;
      pending.unloggedDrugs = {drugIds: parsed.drugIds, spokenAtMs: endedAtMs};
    }
    if (
      !hasClinicalEffect ||
      parsed.commands.some(({kind}) => kind === 'keepNote')
    ) {
      store.recordEvent({
        content: createNoteContent(parsed.text.trim()),
        source: 'voice',
        occurredAtMs: endedAtMs,
        rawTranscript: text,
      });
    }
    return {...parsed, hasClinicalEffect};
  };
}
