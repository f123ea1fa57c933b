import type {CodeState} from '../types';
import {getActiveMentions} from './eventPredicates';
import {findLast} from './findLast';

/** The id of the latest mention that called for the pending pulse check, or null if there is none. */
export function getPulseCheckMentionId(state: CodeState): string | null {
  const {isPulseCheckPending, compressionsEvent} = state;
  if (!isPulseCheckPending || !compressionsEvent) {
    return null;
  }
  const mention = findLast(
    getActiveMentions(compressionsEvent),
    ({content}) => content.type === 'compressions' && content.isPulseCheck,
  );
  return mention?.id ?? null;
}
