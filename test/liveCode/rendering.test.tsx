import {Typography} from '@components/Typography';
import {longPressControl} from '../support/appDriver';
import {advanceSeconds, startCode} from './liveCodeDriver';

// The wrapper is not memoized, so it is called whenever its parent renders.
jest.mock('@components/Typography', () => {
  const actualModule = jest.requireActual('@components/Typography');
  return {
    ...actualModule,
    Typography: jest.fn(props => <actualModule.Typography {...props} />),
  };
});

/** Starts a code, and returns a function that lists the texts that an action re-renders. */
async function startObservedCode() {
  await startCode();
  await longPressControl('Epi');
  await longPressControl('Calcium');
  return async runStep => {
    Typography.mockClear();
    await runStep();
    return new Set(Typography.mock.calls.map(([{children}]) => children));
  };
}

test('a tick re-renders only the timers', async () => {
  const getRenderedTexts = await startObservedCode();
  const texts = await getRenderedTexts(() => advanceSeconds(1));
  expect([...texts].sort()).toEqual(
    [
      '00:01',
      'Compressions',
      '1:59',
      'Cycle 1',
      'Last epi',
      '0:01',
      'Since dose 1',
    ].sort(),
  );
});

test('an event re-renders no button, no timer and no unchanged row', async () => {
  const getRenderedTexts = await startObservedCode();
  const texts = await getRenderedTexts(() => longPressControl('Bicarb'));
  expect(texts).toContain('Sodium bicarbonate 50 mEq');
  for (const text of [
    'Epi',
    'ROSC',
    'Cycle 1',
    'Last epi',
    'Epinephrine 1 mg',
  ]) {
    expect(texts).not.toContain(text);
  }
});
