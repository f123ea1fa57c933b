import type {EventContent} from '@modules/codes/eventContent';
import {applyAmount, getAmount} from '@modules/codes/helpers/amounts';
import {INITIAL_CODE_STATE} from '@modules/codes/helpers/codeState';
import {
  getChartedContent,
  getDefaultAmount,
} from '@modules/codes/helpers/createMention';
import type {Settings} from '@modules/settings/types';
import type {RecordCommand} from '../types';

/** What `command` would chart at the start of a code, default dose included. */
export function getPracticeContent(
  command: RecordCommand,
  settings: Settings,
): EventContent {
  const statement = {
    ...command.cues,
    content: command.content,
    source: 'voice' as const,
  };
  const content = getChartedContent(statement);
  const defaultAmount = getDefaultAmount(
    statement,
    INITIAL_CODE_STATE,
    settings,
  );
  return defaultAmount === null || getAmount(content) !== null
    ? content
    : applyAmount(content, defaultAmount, null) ?? content;
}
