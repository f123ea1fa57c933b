import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  getControl,
  longPressControl,
  runAction,
  speakPhrase,
  tapControl,
  typeText,
} from '../support/appDriver';
import {
  advanceSeconds,
  getLatestEntries,
  startCode,
  tapControls,
} from './liveCodeDriver';

/** Presses `control` and lets no time pass. */
function pressControl(control) {
  return act(async () => fireEvent.press(control));
}

describe('a deliberate tap is not ignored', () => {
  test('just after a long press', async () => {
    await startCode();
    await act(async () => fireEvent(getControl('Epi'), 'longPress'));
    await tapControl('Shock');
    expect(getControl('Shock delivered')).toBeOnTheScreen();
  });

  test.each(['Undo', 'Pause compressions'])('just after %s', async name => {
    await startCode();
    await pressControl(getControl(name));
    await longPressControl('Epi');
    expect(getLatestEntries()[0]).toMatch('Epinephrine 1 mg');
  });
});

describe('a double tap', () => {
  test('on the compression card does not resume', async () => {
    await startCode();
    await pressControl(getControl('Pause compressions'));
    await tapControl('Resume');
    expect(getLatestEntries()[0]).toMatch('Compressions paused');
  });

  test('on "Not now" does not reach "Lost pulse"', async () => {
    await startCode();
    await tapControl('ROSC');
    await advanceSeconds(5);
    await pressControl(getControl('Not now'));
    await act(() => jest.advanceTimersByTimeAsync(250));
    await tapControl('Lost pulse');
    expect(getLatestEntries()[0]).toBe('00:00, ROSC, Tap');
  });

  test('on PEA does not reach the buttons of Live Code', async () => {
    await startCode();
    await tapControl('Pulse Check');
    await pressControl(getControl('PEA'));
    await tapControl('ROSC');
    expect(getLatestEntries().join()).not.toMatch('ROSC');
  });

  test('on a note that states a dose logs one dose', async () => {
    await startCode();
    await tapControl('Note');
    await typeText('Note', 'atropine 1 mg given');
    const button = getControl('Log Atropine 1 mg');
    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(getLatestEntries()).toHaveLength(2);
  });
});

describe('a tap that races speech', () => {
  test('"we have a pulse" does not log a re-arrest', async () => {
    await startCode();
    await speakPhrase('we have a pulse');
    expect(screen.queryByText('Lost pulse')).toBeNull();
    await tapControls('ROSC', 'Not now');
    expect(getLatestEntries()).toEqual([
      '00:00, ROSC, Heard 2 times, Voice',
      '00:00, Compressions started, Tap',
    ]);
  });

  test('"lost the pulse" does not log ROSC', async () => {
    await startCode();
    await tapControls('ROSC', 'Not now');
    await advanceSeconds(60);
    await speakPhrase('lost the pulse');
    await tapControl('Lost pulse');
    expect(getLatestEntries()).toHaveLength(3);
  });

  test.each(['amio 300 is in', 'amio is in'])(
    '"%s" confirms that dose, and not the next default',
    async phrase => {
      await startCode();
      await speakPhrase(phrase);
      await advanceSeconds(5);
      await tapControls('Amiodarone', /^Log /);
      expect(getLatestEntries()).toEqual([
        '00:00, Amiodarone 300 mg, Heard 2 times, Voice',
        '00:00, Compressions started, Tap',
      ]);
    },
  );

  test('"shock delivered" shows the number of that shock', async () => {
    await startCode();
    await speakPhrase('shock delivered');
    await tapControl('Shock');
    expect(screen.getByRole('heading', {name: 'Shock 1'})).toBeOnTheScreen();
  });
});

describe('a spoken shock with the energy picker open', () => {
  test('closes the picker', async () => {
    await startCode();
    await tapControl('Shock');
    await speakPhrase('shock delivered');
    expect(screen.queryByText('Other energy')).toBeNull();
  });

  test.each([
    ['300', 'shock delivered', 'Shock 1 · 300 J'],
    ['200', 'shock delivered', 'Shock 1 · 200 J'],
    ['300', 'shock delivered at 360 joules', 'Shock 1 · 360 J'],
  ])('with %s J picked, "%s" logs %s', async (energy, phrase, description) => {
    await startCode();
    await tapControls('Pulse Check', 'VF');
    await tapControl(energy, 'radio');
    await speakPhrase(phrase);
    const shocks = getLatestEntries().filter(row => row.includes('Shock'));
    expect(shocks).toEqual([expect.stringContaining(description)]);
  });
});
