import {createNoteContent} from '@modules/codes/helpers/createContent';
import {formatCodeSheet} from '@modules/debrief/helpers/codeSheet/formatCodeSheet';
import {startTestCode} from '../factories/startTestCode';
import {createLongCode} from './createLongCode';
import {getSummary} from './scriptedCodes';

const LONG_NOTES = [
  'Family at the bedside, updated by the attending. '.repeat(100),
  'W'.repeat(700),
  'line\n'.repeat(70),
  '<b>bold</b> & José 患者の家族 😀\t'.repeat(40),
];

function createCodeWithLongNotes() {
  const code = startTestCode();
  code.store.updateDetails({location: 'Intensive care '.repeat(10)});
  LONG_NOTES.forEach((note, index) =>
    code.tapEvent(10 * (index + 1), createNoteContent(note)),
  );
  return code;
}

const CODE_FACTORIES = {
  tenEvents: () => createLongCode(10),
  threeHundredEvents: () => createLongCode(300),
  longNotes: createCodeWithLongNotes,
};

/** The browser test bundles this file and prints the result. */
export function createSampleSheet(name) {
  return formatCodeSheet(getSummary(CODE_FACTORIES[name]()));
}
