import {formatCount} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {CodeCounts} from '@modules/codes/types';

const text = messages.codeList;

/** `['4 shocks', '2 epi']`, without the counts that are 0. */
export function describeCounts(counts: CodeCounts | null): string[] {
  return [
    {templates: text.shocks, count: counts?.shockCount ?? 0},
    {templates: text.epinephrine, count: counts?.epinephrineCount ?? 0},
  ]
    .filter(({count}) => count > 0)
    .map(({templates, count}) => formatCount(templates, count));
}
