import {screen} from '@testing-library/react-native';
import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS} from '@helpers/timeUnits';
import {
  createDrip,
  createIoItem,
  createPlan,
  createVolume,
  START_MS,
} from '../crrt/factories';
import {launchCriticalCare} from '../crrt/launchCriticalCare';
import {advanceClock, runAction, tapControl} from '../support/appDriver';

function addReminder({reminderStore}, title, bedId = 'initial') {
  return reminderStore.addReminder(bedId, {
    title,
    dueAt: createTimestamp(START_MS + HOUR_MS),
    repeatIntervalMin: 240,
  });
}

function writeFullBed(stores, planOverrides = {}) {
  stores.bedStore.updateBed('initial', {weightKg: 80});
  stores.bagStore.addBag(createDrip());
  stores.bagStore.addBag(
    createDrip({
      kind: 'crrt',
      name: 'Effluent',
      isEffluent: true,
      concentration: null,
      doseUnit: null,
      volumeMl: 5000,
      rateMlH: 2000,
    }),
  );
  stores.crrtStore.savePlan(
    createPlan({
      balanceToDateMl: -200,
      scheduledVolumes: [createVolume()],
      ...planOverrides,
    }),
  );
  addReminder(stores, 'Ionized calcium');
}

async function tapShare() {
  await tapControl(/switch bed/);
  await tapControl(/^Share handoff/);
  await runAction();
}

async function shareHandoff(writeRecords, elapsedMs = 0) {
  const {outputs} = await launchCriticalCare('Drips', writeRecords);
  await advanceClock(elapsedMs);
  await tapShare();
  return outputs.sharedItems$.value[0].content;
}

test('lists the drips, the CRRT plan, its bags and the reminders', async () => {
  expect(await shareHandoff(writeFullBed)).toBe(`Handoff: Bed 1
As of 2027-01-10 10:00
Dosing weight: 80 kg

DRIPS
- Norepinephrine: 4 mg in 250 mL, 16 mcg/mL
  30 mL/h, 0.1 mcg/kg/min
  250 mL left. Empty at 18:20

CRRT
Hourly pull: 135 mL/h (2,700 mL over 20 h, 1.69 mL/kg/h)
Goal: Remove 1,000 mL by Tomorrow 06:00
Balance: -200 mL at 10:00, including CRRT removal
Downtime to come: 0 min
In: 130 mL/h
- Tube feed: 100 mL/h
- Drips counted: 30 mL/h
Out, without CRRT removal: 50 mL/h
- Urine: 50 mL/h
Scheduled:
- PRBC 300 mL: Due 12:00

CRRT BAGS
- Effluent: 5,000 mL
  2,000 mL/h
  0 mL collected. Full at 12:30

REMINDERS
- Ionized calcium: Due 11:00, every 4 h

Volumes left and times are calculated. Check them against the pumps.`);
});

test.each([
  ['a stale balance', {}, 3, /STALE/],
  ['an overdue reminder', {}, 3, /every 4 h, OVERDUE/],
  ['a negative result', {balanceToDateMl: -4000}, 0, /ends at -2,100 mL/],
  ['changed drips', {}, 9, /Hourly pull: Balance needed/],
  ['an ended window', {}, 21, /Hourly pull: Insufficient time/],
])('reports %s in ASCII', async (_, overrides, elapsedHours, expected) => {
  const text = await shareHandoff(
    stores => writeFullBed(stores, overrides),
    elapsedHours * HOUR_MS,
  );
  expect(text).toMatch(expected);
  expect(text).toMatch(/^[\n -~]+$/);
});

test('keeps typed text as it was typed', async () => {
  const typedText = 'Héparine · 5 µg − 床 {name} $&';
  const text = await shareHandoff(stores => {
    stores.bedStore.updateBed('initial', {label: typedText});
    stores.bagStore.addBag(createDrip({name: typedText}));
    stores.crrtStore.savePlan(
      createPlan({
        ioItems: [createIoItem('out', 5, {name: typedText})],
        scheduledVolumes: [createVolume({name: typedText})],
      }),
    );
    addReminder(stores, typedText);
  });
  expect(text.split(typedText).length - 1).toBe(5);
});

test('leaves out the other beds', async () => {
  const text = await shareHandoff(stores => {
    const {id} = stores.bedStore.addBed({label: 'Bed 7', weightKg: 60});
    stores.bagStore.addBag(createDrip({bedId: id}));
    stores.crrtStore.savePlan(createPlan({id}));
    addReminder(stores, 'Turn', id);
  });
  expect(text).toMatch(/10:00\n\nNo drips, CRRT plan or open reminders\.$/);
});

test('says so when sharing fails', async () => {
  const {sharing} = await launchCriticalCare('Drips');
  jest.spyOn(sharing, 'shareText').mockRejectedValue(new Error('unavailable'));
  await tapShare();
  expect(screen.getByText('Could not share. Try again.')).toBeOnTheScreen();
});
