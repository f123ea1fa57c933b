import type {Stores} from '@app/createStores';
import {createTimestamp} from '@helpers/timestamp';
import {HOUR_MS, MINUTE_MS} from '@helpers/timeUnits';
import {createEmptyPlan} from '@modules/crrt/helpers/planTransitions';
import type {FakeClock} from '../fakes/createFakeClock';

/** Writes a CRRT plan, its bags and reminders for the selected bed. */
export function writeSampleCrrt(
  {bagStore, bedStore, crrtStore, reminderStore}: Stores,
  clock: FakeClock,
) {
  const bedId = bedStore.selectedBed$.value.id;
  const hourStartMs = Math.floor(clock.getNowMs() / HOUR_MS) * HOUR_MS;
  const getTime = (offsetMin: number) =>
    createTimestamp(hourStartMs + offsetMin * MINUTE_MS);

  crrtStore.savePlan({
    ...createEmptyPlan(bedId),
    window: {
      goalNetMl: -1000,
      startedAt: getTime(-4 * 60),
      endsAt: getTime(20 * 60),
      balanceToDateMl: -180,
      balanceRecordedAt: getTime(0),
      downtimeMin: 30,
    },
    ioItems: [
      {category: 'tubeFeed', direction: 'in', name: null, rateMlH: 30},
      {category: 'urine', direction: 'out', name: null, rateMlH: 25},
      {category: 'other', direction: 'out', name: 'Chest tube', rateMlH: 20},
    ],
    scheduledVolumes: [
      {
        id: 'sample-antibiotic',
        kind: 'antibiotic',
        name: 'Cefepime',
        volumeMl: 100,
        dueAt: getTime(0),
        status: 'given',
      },
      {
        id: 'sample-prbc',
        kind: 'prbc',
        name: '',
        volumeMl: 300,
        dueAt: getTime(180),
        status: 'pending',
      },
    ],
  });

  const addBag = (name: string, rateMlH: number, isEffluent: boolean) =>
    bagStore.addBag({
      bedId,
      kind: 'crrt',
      name,
      rateMlH,
      isEffluent,
      volumeMl: 5000,
      concentration: null,
      doseUnit: null,
      hungAt: getTime(-90),
    });
  addBag('Effluent', 1600, true);
  addBag('Dialysate', 1000, false);

  const addReminder = (
    title: string,
    offsetMin: number,
    repeatIntervalMin: number | null,
  ) =>
    reminderStore.addReminder(bedId, {
      title,
      dueAt: getTime(offsetMin),
      repeatIntervalMin,
    });
  addReminder('Turn and reposition', 60, 120);
  addReminder('Ionized calcium', 120, 360);
  addReminder('Vancomycin trough', 150, null);
  reminderStore.completeReminder(addReminder('Blood gas', 0, null));
}
