import {screen} from '@testing-library/react-native';
import {
  createDrugContent,
  createNoteContent,
  createPulseCheckContent,
  createRhythmContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import {
  advanceClock,
  launchApp,
  speakPhrase,
  tapControl,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';
import {getRowTexts, openCodeLog} from './openCodeLog';

const EPINEPHRINE = createDrugContent('epinephrine');

test('the header shows the day, start, duration and outcome', async () => {
  await openCodeLog();
  expect(screen.getByText('Today, 10:00')).toBeOnTheScreen();
  expect(screen.getByText('30 min · ROSC')).toBeOnTheScreen();
});

test('each row shows its offset, clock time, description and marks', async () => {
  await openCodeLog(code => {
    code.tapEvent(76, createPulseCheckContent());
    code.tapEvent(82, createRhythmContent('vf'));
    code.tapEvent(91, createShockContent(200));
    code.speakEvent(276, EPINEPHRINE, 'order');
  });
  expect(getRowTexts()).toEqual([
    '00:00 | 10:00:00 | Compressions started | Tap',
    '01:16 | 10:01:16 | Pulse check | Tap',
    '01:22 | 10:01:22 | VF | Initial rhythm · Tap',
    '01:31 | 10:01:31 | Shock 1 · 200 J | Tap',
    '01:31 | 10:01:31 | Compressions started | Automatic',
    '04:36 | 10:04:36 | Epinephrine 1 mg | Voice · Default dose | Ordered, not confirmed',
  ]);
});

test('consecutive voice notes collapse to the latest, and expand', async () => {
  await openCodeLog(code =>
    ['first remark', 'second remark', 'third remark'].forEach((text, index) =>
      code.speakEvent(10 + index, createNoteContent(text)),
    ),
  );
  expect(screen.getByText('third remark')).toBeOnTheScreen();
  expect(screen.queryByText('first remark')).toBeNull();

  await tapControl('Show 2 earlier voice notes');
  expect(screen.getByText('first remark')).toBeOnTheScreen();

  await tapControl('Hide 2 earlier voice notes');
  expect(screen.queryByText('first remark')).toBeNull();
});

test('a long log mounts only its first rows', async () => {
  await openCodeLog(code => {
    for (let index = 1; index <= 300; index += 1) {
      code.tapEvent(index * 5, createNoteContent(`note ${index}`));
    }
  });
  expect(getRowTexts().length).toBeLessThan(50);
});

test('the log of an active code shows events as they are spoken', async () => {
  await openCodeLog(undefined, {outcome: null});
  await advanceClock(65_000);
  await speakPhrase('amiodarone 300 is in');
  expect(screen.getByText('1 min · In progress')).toBeOnTheScreen();
  expect(getRowTexts()).toContain(
    '01:05 | 10:01:05 | Amiodarone 300 mg | Voice',
  );
});

test('a row shows "Not saved yet" until its write succeeds', async () => {
  const {storage} = await openCodeLog(undefined, {outcome: null});
  storage.failWrites();
  await speakPhrase('epi is in');
  expect(getRowTexts().at(-1)).toContain('Not saved yet');

  storage.restoreWrites();
  await advanceClock(30_000);
  expect(getRowTexts().at(-1)).not.toContain('Not saved yet');
});

test('the Debrief tab replaces the rows', async () => {
  await openCodeLog();
  await tapControl('Debrief', 'tab');
  expect(screen.getByText('First shock')).toBeOnTheScreen();
  expect(getRowTexts()).toEqual([]);
});

test('Share summary leaves the log for the share preview', async () => {
  await openCodeLog();
  await tapControl('Share summary');
  expect(screen.queryByRole('button', {name: 'Add past event'})).toBeNull();
});

test('an offset agrees with the clock times when the code starts within a second', async () => {
  await launchApp(createTestServices({localTime: '2027-01-07T10:00:00.800'}));
  await tapControl('Start Code');
  await advanceClock(13_400);
  await speakPhrase('epi is in');

  await tapControl('Full log');

  expect(getRowTexts()[1]).toMatch('00:14 | 10:00:14');
});
