import type {EventContent} from '@modules/codes/eventContent';
import {applyAmount, getAmount} from '@modules/codes/helpers/amounts';
import {INITIAL_CODE_STATE} from '@modules/codes/helpers/codeState';
import {getDefaultAmount} from '@modules/codes/helpers/createMention';
import type {Settings} from '@modules/settings/types';
import type {RecordCommand} from '../types';

/** What `command` would chart at the start of a code, default dose included. */
export function getPracticeContent(
  {content, cues}: RecordCommand,
  settings: Settings,
): EventContent {
  const defaultAmount = getDefaultAmount(
    {...cues, content, source: 'voice'},
    INITIAL_CODE_STATE,
    settings,
  );
  return defaultAmount === null || getAmount(content) !== null
    ? content
    : applyAmount(content, defaultAmount, null) ?? content;
}
