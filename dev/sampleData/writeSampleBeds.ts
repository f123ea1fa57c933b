import type {Stores} from '@app/createStores';
import {createTimestamp} from '@helpers/timestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {findPresetByName} from '@modules/drips/helpers/presets';
import type {FakeClock} from '../fakes/createFakeClock';

/** Bed 4 (selected, 80 kg) with three drips, and Bed 7 with one running and one paused. */
export function writeSampleBeds(
  {bedStore, bagStore, dripPresetStore}: Stores,
  clock: FakeClock,
) {
  const nowMs = clock.getNowMs();

  function setMinutesAgo(minuteCount: number) {
    clock.setTime(nowMs - minuteCount * MINUTE_MS);
  }

  function hangDrip(bedId: string, name: string, rateMlH: number): string {
    const preset = findPresetByName(dripPresetStore.presets$.value, name);
    if (!preset) {
      throw new Error(`no preset has the name ${name}`);
    }
    const {amount, amountUnit, volumeMl, doseUnit} = preset;
    return bagStore.addBag({
      bedId,
      kind: 'drip',
      isEffluent: false,
      name,
      volumeMl,
      concentration: {amount, amountUnit, volumeMl},
      doseUnit,
      rateMlH,
      hungAt: createTimestamp(clock.getNowMs()),
    }).id;
  }

  const firstBedId = bedStore.selectedBed$.value.id;
  bedStore.updateBed(firstBedId, {label: 'Bed 4', weightKg: 80});
  const secondBedId = bedStore.addBed({label: 'Bed 7', weightKg: 64.5}).id;

  setMinutesAgo(480);
  const norepinephrineId = hangDrip(firstBedId, 'Norepinephrine', 24);
  hangDrip(firstBedId, 'Vasopressin', 9);
  hangDrip(secondBedId, 'Heparin', 11.61);
  const insulinId = hangDrip(secondBedId, 'Insulin regular', 4);

  setMinutesAgo(300);
  bagStore.changeRate(norepinephrineId, 36);
  setMinutesAgo(180);
  bagStore.changeRate(norepinephrineId, 30);
  hangDrip(firstBedId, 'Propofol', 21);
  setMinutesAgo(45);
  bagStore.changeRate(insulinId, 0);
  bagStore.correctVolume(norepinephrineId, 41);
}
