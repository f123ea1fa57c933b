import type {EventContent} from '@modules/codes/eventContent';
import {parseTranscript} from '@modules/voice/helpers/parseTranscript';

/** An event in the format of the evaluation fixtures. */
type ScoredEvent = {type: string} & Record<string, string | number>;

function getScoredFields(content: EventContent): object | null {
  switch (content.type) {
    case 'drug':
      return {label: content.label, dose: content.dose, unit: content.unit};
    case 'fluid':
      return {dose: content.dose, unit: content.unit};
    case 'shock':
      return {energyJ: content.energyJ};
    case 'rhythm':
      return {rhythm: content.rhythm};
    case 'compressions':
      return {action: content.action};
    case 'airway':
    case 'access':
    case 'diagnostic':
    case 'rosc':
      return {};
    default:
      return null;
  }
}

/** Omits notes, procedures and observations, and each field that is null. */
export function getScoredEvents(
  contents: readonly EventContent[],
): ScoredEvent[] {
  return contents.flatMap(content => {
    const fields = getScoredFields(content);
    const entries = Object.entries(fields ?? {}).filter(([, v]) => v !== null);
    return fields ? [{...Object.fromEntries(entries), type: content.type}] : [];
  });
}

export function parseScoredEvents(utterance: string): ScoredEvent[] {
  return getScoredEvents(
    parseTranscript(utterance).commands.flatMap(command =>
      command.kind === 'record' ? [command.content] : [],
    ),
  );
}
