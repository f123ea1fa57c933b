import {screen} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {MINUTE_MS} from '@helpers/timeUnits';
import {
  advanceClock,
  relaunchApp,
  tapControl,
  typeText,
} from '../support/appDriver';
import {createDrip, createPlan} from './factories';
import {launchCriticalCare, openCriticalCareTab} from './launchCriticalCare';
import {expectNoPull, expectPull, launchWithPlan} from './planDriver';

async function typePlan() {
  await launchCriticalCare('CRRT');
  await typeText('Goal net balance', '1000');
  await typeText('Balance to date', '0');
  await typeText('Hours remaining', '20');
  await typeText('Maintenance IV', '100');
  await typeText('Urine', '50');
}

async function relaunchOnCrrt() {
  await relaunchApp();
  await openCriticalCareTab('CRRT');
}

test('acceptance check 10: the plan gives 100 mL/h as it is typed', async () => {
  await typePlan();
  expectPull('100');
  expect(screen.getByText('2,000 mL to remove over 20 h')).toBeVisible();
  expect(screen.getByText('In 100')).toBeVisible();
  expect(screen.getByText('Out 50')).toBeVisible();
});

test('a blank plan names the inputs that it needs', async () => {
  await launchCriticalCare('CRRT');
  expectNoPull();
  expect(
    screen.getByText('Needs: goal, balance, hours remaining'),
  ).toBeVisible();
});

test('a saved plan survives a relaunch', async () => {
  await typePlan();
  await tapControl('Save plan');
  expect(screen.queryByText('Not saved yet')).toBeNull();
  await relaunchOnCrrt();
  expectPull('100');
});

test('the balance dates from when it was typed, not from Save', async () => {
  await typePlan();
  await advanceClock(25 * MINUTE_MS);
  await tapControl('Save plan');
  expect(screen.getByText('Balance 25 min old')).toBeVisible();
});

test('a half-typed value is never stored', async () => {
  await launchWithPlan();
  await typeText('Hours remaining', '1');
  expect(screen.getByText('Not saved yet')).toBeVisible();
  await relaunchOnCrrt();
  expectPull('100');
});

describe('with two beds', () => {
  async function switchBed(label) {
    await tapControl(/switch bed/);
    await tapControl(label, 'radio');
  }

  beforeEach(async () => {
    await launchCriticalCare('CRRT', ({bedStore, crrtStore}) => {
      bedStore.addBed({label: 'Bed 7', weightKg: null});
      crrtStore.savePlan(createPlan());
    });
    await typeText('Urine', '70');
  });

  test('no input carries over to the other bed', async () => {
    await switchBed('Bed 7');
    expect(screen.getByLabelText('Urine')).toHaveDisplayValue('');
    expectNoPull();
  });

  test('unsaved text returns with its bed', async () => {
    await switchBed('Bed 7');
    await switchBed('Bed 1');
    expectPull('80');
    expect(screen.getByText('Not saved yet')).toBeVisible();
  });

  test('a cancelled discard keeps the text', async () => {
    await tapControl('Discard changes');
    await tapControl('Cancel');
    expectPull('80');
  });

  test('discarded text does not return', async () => {
    await tapControl('Discard changes');
    await tapControl('Discard');
    await switchBed('Bed 7');
    await switchBed('Bed 1');
    expectPull('100');
  });
});

test.each([
  ['Goal net balance', '1,000', /can be read two ways/],
  ['Urine', '-50', 'Enter it without a minus sign'],
  ['Hours remaining', '', 'Enter a number'],
  ['Hours remaining', '200', 'Enter 0–72 h'],
  ['Downtime', '1:30', 'Use digits only, like 0.5'],
  ['Urine', '5o', 'Use digits only, like 0.5'],
])('%s "%s" gives an error and no result', async (label, text, message) => {
  await launchWithPlan();
  await typeText(label, text);
  await tapControl('Save plan');
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expectNoPull();
});

test('a goal to remove may be typed with its minus sign', async () => {
  await launchWithPlan();
  await typeText('Goal net balance', '−2000');
  expectPull('150');
});

test('a goal to gain rejects a minus sign', async () => {
  await launchWithPlan();
  await tapControl('Gain', 'radio');
  await typeText('Goal net balance', '-1000');
  expect(screen.getByText('Enter it without a minus sign')).toBeVisible();
  expectNoPull();
});

test('a decimal comma is read as a decimal point', async () => {
  await launchWithPlan();
  await typeText('Hours remaining', ' 12,5 ');
  expectPull('130');
});

test('a nonzero balance has no result until its sign is chosen', async () => {
  await typePlan();
  await typeText('Balance to date', '400');
  expect(screen.getByText('Needs: negative or positive')).toBeVisible();
  await tapControl('− Negative', 'radio');
  expectPull('80');
});

test('an even goal needs no amount', async () => {
  await launchWithPlan();
  await typeText('Goal net balance', '');
  await tapControl('Even', 'radio');
  expectPull('50');
});

test('a picked end sets the hours remaining', async () => {
  await launchWithPlan();
  await typeText('Window ends', '07:30');
  expect(screen.getByLabelText('Hours remaining')).toHaveDisplayValue('21.5');
});

test('under an older balance, the hours say when they count from', async () => {
  await launchWithPlan();
  await advanceClock(50 * MINUTE_MS);
  expect(screen.getByLabelText('Hours from 10:00')).toHaveDisplayValue('20');
});

test('downtime that fills the window shows Insufficient time', async () => {
  await launchWithPlan({hoursLeft: 2});
  await typeText('Downtime', '120');
  expect(screen.getByText('Insufficient time')).toBeVisible();
  expectNoPull();
});

test('a negative result shows 0 with the figures', async () => {
  await launchWithPlan({balanceToDateMl: -2500});
  expectPull('0');
  expect(screen.getByText('Net positive expected')).toBeVisible();
  expect(screen.getByText(/ends at −1,500 mL, 500 mL below/)).toBeVisible();
});

test('the pull per kg warns above the limit from Settings', async () => {
  await launchCriticalCare(
    'CRRT',
    ({bedStore, crrtStore}) => {
      bedStore.updateBed('initial', {weightKg: 80});
      crrtStore.savePlan(createPlan());
    },
    {settings: {crrtPullLimitMlKgH: 1}},
  );
  expect(screen.getByText(/1\.25 mL\/kg\/h/)).toBeVisible();
  expect(screen.getByText(/Above the 1 mL\/kg\/h limit/)).toBeVisible();
});

test('a named output counts until it is removed', async () => {
  await launchWithPlan();
  await tapControl('Add intake or output');
  await tapControl('Out', 'radio');
  await typeText('Name', 'Left chest tube');
  await typeText('Rate', '15');
  await tapControl('Add');
  await tapControl('Save plan');
  await relaunchOnCrrt();
  expectPull('85');
  await tapControl('Remove Left chest tube');
  expectPull('100');
});

test('a running drip counts until it is switched off', async () => {
  await launchWithPlan({}, [createDrip()]);
  expectPull('130');
  await tapControl(/Norepinephrine/, 'switch');
  expectPull('100');
});

test('switching a drip keeps unsaved text', async () => {
  await launchWithPlan({}, [createDrip()]);
  await typeText('Urine', '70');
  await tapControl(/Norepinephrine/, 'switch');
  expectPull('80');
});

test('a drip stops counting when its bag is empty', async () => {
  await launchWithPlan({}, [createDrip({volumeMl: 10})]);
  await advanceClock(20 * MINUTE_MS);
  expect(screen.getByText('Empty · not counted')).toBeVisible();
  expectPull('100');
});

test('the pull names an empty drip that it leaves out', async () => {
  await launchWithPlan({}, [createDrip({volumeMl: 10})]);
  await advanceClock(20 * MINUTE_MS);
  expect(screen.getByText(/not counted: Norepinephrine/)).toBeVisible();
});

test('ending the plan clears it and its notifications', async () => {
  const {alertScheduler} = await launchWithPlan();
  await tapControl('End plan');
  await tapControl('End plan');
  expectNoPull();
  expect(alertScheduler.getPendingAlerts()).toEqual([]);
});

describe('with the keyboard open', () => {
  const setKeyboardVisible = isVisible =>
    jest
      .mocked(useKeyboardState)
      .mockImplementation(select => select({isVisible}));

  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  test('the pull and its warning stay', async () => {
    await launchWithPlan();
    await typeText('Urine', '175');
    expectPull('0');
    expect(screen.getByText(/500 mL below goal/)).toBeVisible();
  });
});
