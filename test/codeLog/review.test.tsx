import {fireEvent, screen} from '@testing-library/react-native';
import {
  createAirwayContent,
  createDrugContent,
  createNoteContent,
  createRhythmContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {
  getControl,
  speakPhrase,
  tapControl,
  typeText,
} from '../support/appDriver';
import {getRowTexts, openCodeLog} from './openCodeLog';

const EPINEPHRINE = createDrugContent('epinephrine', {dose: 1});
const AMIODARONE = createDrugContent('amiodarone', {dose: 300});

function recordOrders(code) {
  code.speakEvent(100, EPINEPHRINE, 'order');
  code.speakEvent(200, AMIODARONE, 'order');
}

function recordVoiceNotes(code, noteCount) {
  for (let index = 1; index <= noteCount; index += 1) {
    code.speakEvent(10 + index, createNoteContent(`remark ${index}`));
  }
}

async function openReview(recordEvents, options) {
  const app = await openCodeLog(recordEvents, options);
  await tapControl(/to check$|^Missing/);
  return app;
}

test('one tap decides each entry, flagged events first', async () => {
  await openReview(code => {
    recordVoiceNotes(code, 2);
    recordOrders(code);
  });
  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
  for (const name of ['Given', 'Not given', 'Keep', 'Discard']) {
    await tapControl(name);
  }
  expect(screen.getByText('All entries checked')).toBeOnTheScreen();

  await tapControl('Done');
  expect(getRowTexts().slice(1)).toEqual([
    '00:11 | 10:00:11 | remark 1 | Voice note · Kept',
    '00:12 | 10:00:12 | remark 2 | Voice note · Left out',
    '01:40 | 10:01:40 | Epinephrine 1 mg | Voice',
    '03:20 | 10:03:20 | Amiodarone 300 mg | Voice · Entered in error',
  ]);
});

test('a double tap decides one entry', async () => {
  const app = await openReview(recordOrders);
  fireEvent.press(getControl('Given'));
  await tapControl('Given');
  expect(app.readStoredLog().state.reviewCount).toBe(1);
});

test('Fix saves the correction and continues with the next entry', async () => {
  const app = await openReview(recordOrders);
  await tapControl('Fix');
  await typeText('Dose', '0.5');
  await tapControl('Save as given');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(app.readStoredLog().events[1]).toMatchObject({
    dose: 0.5,
    reviewReasons: [],
  });
});

test('a skipped entry stays flagged', async () => {
  await openReview(recordOrders);
  await tapControl('Skip');
  await tapControl('Given');
  expect(screen.getByText('1 entry still to check')).toBeOnTheScreen();
});

test('the remaining voice notes are left out at once, into one row', async () => {
  await openReview(code => recordVoiceNotes(code, 30));
  await tapControl('Keep');
  await tapControl('Leave out all 29 voice notes');
  await tapControl('Done');

  expect(getRowTexts().slice(1)).toEqual([
    '00:11 | 10:00:11 | remark 1 | Voice note · Kept',
    '00:40 | 10:00:40 | remark 30 | Voice note · Left out',
  ]);
});

test('Undo restores what was just discarded', async () => {
  const app = await openReview(code => recordVoiceNotes(code, 3));
  await tapControl('Leave out all 3 voice notes');
  await tapControl('Undo');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(app.readStoredLog().state.reviewCount).toBe(3);
});

test('an order spoken during the review does not replace the entry on screen', async () => {
  await openReview(code => recordVoiceNotes(code, 1), {outcome: null});
  await speakPhrase('give 1 mg epi');
  await tapControl('Keep');
  expect(screen.getByText('1 entry still to check')).toBeOnTheScreen();
});

test('a missing initial rhythm is named, and added before the first shock', async () => {
  await openReview(code => {
    code.tapEvent(60, createShockContent(200));
    code.tapEvent(180, createRhythmContent('pea'));
  });
  await tapControl('Add initial rhythm');
  await tapControl('VF');
  await tapControl('Add to log');
  await tapControl('Done');

  expect(getRowTexts()[1]).toContain('VF | Initial rhythm · Late entry');
  expect(screen.queryByText(/^Missing/)).toBeNull();
});

test('an unconfirmed advanced airway is named until its confirmation is added', async () => {
  await openCodeLog(code => {
    code.tapEvent(20, createRhythmContent('pea'));
    code.tapEvent(372, createAirwayContent('intubation'));
  });
  await tapControl('Missing: airway confirmation');
  await tapControl('Add airway confirmation');
  await tapControl('Add to log');
  await tapControl('Done');

  expect(getRowTexts().at(-1)).toContain('06:12 | 10:06:12 | Tube placement');
  expect(screen.queryByText(/^Missing/)).toBeNull();
});

test('bag-mask ventilation needs no confirmation', async () => {
  await openCodeLog(code => code.tapEvent(20, createAirwayContent('bagMask')));
  expect(screen.getByText('Missing: initial rhythm')).toBeOnTheScreen();
});
