import type {Stores} from '@app/createStores';
import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import type {FakeClock} from '../fakes/createFakeClock';

/** Two beds, one of which has bags, a CRRT plan and reminders, and two changed presets. */
export function writeCriticalCare(
  {bagStore, bedStore, crrtStore, dripPresetStore, reminderStore}: Stores,
  clock: FakeClock,
) {
  const nowMs = Math.ceil(clock.getNowMs() / HOUR_MS) * HOUR_MS;
  clock.advance(nowMs - clock.getNowMs());
  const now = createTimestamp(nowMs);
  const getLaterTime = (hours: number) =>
    createTimestamp(nowMs + hours * HOUR_MS);

  const bedId = bedStore.addBed({label: 'Bed 4', weightKg: 80}).id;
  bedStore.selectBed(bedId);

  const concentration = {amount: 4, amountUnit: 'mg', volumeMl: 250} as const;
  const drip = bagStore.addBag({
    bedId,
    kind: 'drip',
    isEffluent: false,
    name: 'Norepinephrine',
    volumeMl: 250,
    concentration,
    doseUnit: 'mcg/kg/min',
    rateMlH: 15,
    hungAt: now,
  });
  bagStore.changeRate(drip.id, 30);
  bagStore.addBag({
    bedId,
    kind: 'crrt',
    isEffluent: true,
    name: 'Effluent',
    volumeMl: 5000,
    concentration: null,
    doseUnit: null,
    rateMlH: 2000,
    hungAt: now,
  });

  dripPresetStore.savePreset({
    ...concentration,
    drug: 'Unit mix',
    doseUnit: 'mcg/min',
    usualRanges: [{doseUnit: 'mcg/min', min: 1, max: 30}],
  });
  dripPresetStore.presets$.value
    .filter(preset => preset.drug === 'Heparin')
    .forEach(preset => dripPresetStore.removePreset(preset.id));

  crrtStore.savePlan({
    ...crrtStore.getPlan(bedId),
    window: {
      goalNetMl: -1000,
      startedAt: now,
      endsAt: getLaterTime(10),
      balanceToDateMl: 200,
      balanceRecordedAt: now,
      downtimeMin: 0,
    },
    ioItems: [
      {category: 'tubeFeed', direction: 'in', name: null, rateMlH: 40},
      {category: 'urine', direction: 'out', name: null, rateMlH: 10},
    ],
    scheduledVolumes: [
      {
        id: `volume-${bedId}`,
        kind: 'prbc',
        name: '',
        volumeMl: 300,
        dueAt: getLaterTime(2),
        status: 'pending',
      },
    ],
  });

  reminderStore.addReminder(bedId, {
    title: 'Ionized calcium',
    dueAt: getLaterTime(1),
    repeatIntervalMin: 240,
  });
  reminderStore.completeReminder(
    reminderStore.addReminder(bedId, {
      title: 'Turn',
      dueAt: now,
      repeatIntervalMin: null,
    }),
  );
  clock.advance(10 * MINUTE_MS);
}
