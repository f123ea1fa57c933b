import {fireEvent, screen} from '@testing-library/react-native';
import {
  createNoteContent,
  createPulseCheckContent,
} from '@modules/codes/helpers/createContent';
import {openCodeLog} from '../codeLog/openCodeLog';
import {
  advanceClock,
  getControl,
  runAction,
  tapControl,
} from '../support/appDriver';
import {createLongCode} from './createLongCode';
import {EPINEPHRINE, shockVf} from './scriptedCodes';

const FAILURE_MESSAGE = 'Could not share. Try again.';

function recordVfArrest(code) {
  shockVf(code, 82, 91);
  code.tapEvent(276, EPINEPHRINE);
}

async function openDebrief(recordEvents, options) {
  await openCodeLog(recordEvents, options);
  await tapControl('Debrief', 'tab');
}

async function openSharePreview(recordEvents = recordVfArrest, options) {
  const {sharing, outputs} = await openCodeLog(recordEvents, options);
  await tapControl('Share summary');
  return {sharing, getSharedItems: () => outputs.sharedItems$.value};
}

describe('Debrief', () => {
  test('shows the timeline, the measures and the totals', async () => {
    await openDebrief(recordVfArrest, {outcome: 'transferred'});
    expect(screen.getByRole('img', {name: /Shocks at 1:31/})).toBeOnTheScreen();
    expect(
      screen.getByLabelText('First shock: 1:31 (Within 2 min)'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/estimated from the log/)).toBeOnTheScreen();
    expect(screen.getByText('1 dose, 1 mg')).toBeOnTheScreen();
  });

  test('lists an unconfirmed dose apart from the totals', async () => {
    await openDebrief(code => code.speakEvent(60, EPINEPHRINE, 'order'));
    expect(screen.getByText(/^No shocks, drug doses/)).toBeOnTheScreen();
    expect(screen.getByText('Ordered, not confirmed')).toBeOnTheScreen();
  });

  test('follows the clock during an active code', async () => {
    await openDebrief(code => code.tapEvent(60, createPulseCheckContent()), {
      outcome: null,
    });
    await advanceClock(15_000);
    expect(
      screen.getByLabelText('Longest pause: 0:15 (10 s or more)'),
    ).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test('previews the text and shares it with one tap', async () => {
    const {getSharedItems} = await openSharePreview();
    const line = '10:04:36 (+04:36) Epinephrine 1 mg';
    expect(screen.getByText(line)).toBeOnTheScreen();
    await tapControl('Share text');
    expect(getSharedItems()).toEqual([
      {
        format: 'text',
        name: 'Code record 2027-01-07 10:00',
        content: expect.stringContaining(line),
      },
    ]);
  });

  test.each([
    ['PDF', 'Signatures', 'Page 1 of'],
    ['CSV', 'Amount given', '10:04:36,Epinephrine 1 mg,,1,mg,Drug,276'],
  ])('previews and shares the %s', async (name, previewText, content) => {
    const {getSharedItems} = await openSharePreview();
    await tapControl(name, 'tab');
    expect(screen.getByText(previewText)).toBeOnTheScreen();
    await tapControl(`Share ${name}`);
    expect(getSharedItems()).toEqual([
      {
        format: name.toLowerCase(),
        name: 'code-2027-01-07-1000',
        content: expect.stringContaining(content),
      },
    ]);
  });

  test('shares an active code up to the time of the tap', async () => {
    const {getSharedItems} = await openSharePreview(recordVfArrest, {
      outcome: null,
    });
    await advanceClock(24_000);
    await tapControl('Share text');
    expect(getSharedItems()[0].content).toContain(
      'Duration: 5:00\nOutcome: In progress',
    );
  });

  test('includes a voice note only while the switch is on', async () => {
    const {getSharedItems} = await openSharePreview(code =>
      code.speakEvent(20, createNoteContent('call the Doe family')),
    );
    await tapControl('Share text');
    await tapControl('Include 1 voice note', 'switch');
    expect(screen.getByText(/Note: call the Doe family/)).toBeOnTheScreen();
    await tapControl('Share text');
    expect(getSharedItems().map(item => item.content.includes('Doe'))).toEqual([
      false,
      true,
    ]);
  });

  test('warns of an entry to check, which can be confirmed in place', async () => {
    const {getSharedItems} = await openSharePreview(code =>
      code.speakEvent(60, EPINEPHRINE, 'order'),
    );
    await tapControl('1 entry to check');
    await advanceClock(1000);
    await tapControl('Given');
    await tapControl('Close');
    await tapControl('Share text');
    expect(getSharedItems()[0].content).not.toMatch(/not confirmed/i);
  });

  test('shows no error when the share sheet is cancelled', async () => {
    const {sharing} = await openSharePreview();
    // The adapter resolves on cancellation, having shared nothing.
    sharing.shareText = async () => {};
    await tapControl('Share text');
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
    expect(getControl('Share text')).toBeEnabled();
  });

  test('shows a failure until a retry succeeds', async () => {
    const {sharing} = await openSharePreview();
    jest
      .spyOn(sharing, 'shareText')
      .mockRejectedValueOnce(new Error('storage is full'));
    await tapControl('Share text');
    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    await tapControl('Share text');
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  test('opens one share sheet on a double tap', async () => {
    const {getSharedItems} = await openSharePreview();
    const button = getControl('Share text');
    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(getSharedItems()).toHaveLength(1);
  });

  test('renders only the first lines of a long code, and shares all', async () => {
    const {getSharedItems} = await openSharePreview(
      code => {
        createLongCode(300, code);
        code.store.reopenCode();
      },
      {outcome: null},
    );
    expect(screen.getAllByText(/\(\+[\d:]+\)/).length).toBeLessThan(50);
    await tapControl('Share text');
    expect(getSharedItems()[0].content.match(/\(\+[\d:]+\)/g)).toHaveLength(
      300,
    );
  });
});
