import {createStores} from '@app/createStores';
import {createTimestamp} from '@helpers/timestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {getRemainingMl} from '@modules/bags/helpers/bagStatus';
import {describeFinishTime} from '@modules/bags/helpers/describeBag';
import {sumDripRates} from '@modules/crrt/helpers/dripIntake';
import {getPullResult} from '@modules/crrt/helpers/getPullResult';
import {
  applyBalanceUpdate,
  getGivenVolumeIds,
  putVolume,
} from '@modules/crrt/helpers/planTransitions';
import {calculateDripRate} from '@modules/drips/helpers/calculateDripRate';
import {createIoItem, createPlan, createVolume} from '../crrt/factories';
import {createTestServices} from '../support/createTestServices';
import {
  FILTER_CHANGE,
  FLUID_ORDERS,
  LINES,
  PRBC_UNITS,
  SHIFT_DURATION_MIN,
  WEIGHTS_KG,
} from './shiftScript';

/** Drips are entered by dose, and CRRT bags by rate. */
function getEnteredRate(line, {dose, rateMlH}) {
  const {concentration, doseUnit} = line;
  const weightKg = WEIGHTS_KG[line.bed];
  return line.kind === 'drip'
    ? calculateDripRate({...concentration, doseUnit, dose, weightKg})
    : rateMlH;
}

function startShift({bedStore, bagStore, crrtStore}, startMs) {
  const addBed = name =>
    bedStore.addBed({label: name, weightKg: WEIGHTS_KG[name]}).id;
  const bedIds = {crrtBed: addBed('crrtBed'), otherBed: addBed('otherBed')};
  for (const line of LINES) {
    bagStore.addBag({
      ...line,
      bedId: bedIds[line.bed],
      isEffluent: line.name === 'Effluent',
      hungAt: createTimestamp(startMs),
      rateMlH: getEnteredRate(line, line.rates[0]),
    });
  }
  crrtStore.savePlan(
    createPlan({
      id: bedIds.crrtBed,
      startMs,
      hoursLeft: SHIFT_DURATION_MIN / 60,
      goalNetMl: FLUID_ORDERS.goalNetMl,
      balanceToDateMl: FLUID_ORDERS.startBalanceMl,
      downtimeMin: FILTER_CHANGE.endMin - FILTER_CHANGE.startMin,
      ioItems: [
        createIoItem('in', FLUID_ORDERS.tubeFeedMlH),
        createIoItem('out', FLUID_ORDERS.urineMlH),
      ],
      scheduledVolumes: PRBC_UNITS.map(({id, atMin, volumeMl}) =>
        createVolume({
          id,
          volumeMl,
          dueAt: createTimestamp(startMs + atMin * MINUTE_MS),
        }),
      ),
    }),
  );
}

function enterBagChanges({bagStore}, minute, nowMs) {
  LINES.forEach((line, index) => {
    const {id, volumeMl, concentration} = bagStore.bags$.value[index];
    const rate = line.rates.find(({atMin}) => atMin === minute);
    if (rate) {
      bagStore.changeRate(id, getEnteredRate(line, rate));
    }
    if (line.bagChangesMin.includes(minute)) {
      const hungAt = createTimestamp(nowMs);
      bagStore.hangNextBag(id, {volumeMl, concentration, hungAt});
    }
  });
}

function enterPlanChanges({crrtStore}, minute, nowMs, chartedState) {
  const [plan] = crrtStore.plans$.value;
  const givenId = PRBC_UNITS.find(({atMin}) => atMin === minute)?.id;
  const given = plan.scheduledVolumes.find(({id}) => id === givenId);
  if (given) {
    crrtStore.savePlan(putVolume(plan, {...given, status: 'given'}));
  } else if (minute % 60 === 0) {
    const update = {
      balanceToDateMl: chartedState.balanceMl,
      downtimeMin: chartedState.downtimeMin,
      includedVolumeIds: getGivenVolumeIds(plan),
    };
    crrtStore.savePlan(applyBalanceUpdate(plan, update, nowMs));
  }
}

function readState({bagStore, crrtStore}, nowMs) {
  const bags = bagStore.bags$.value;
  const [plan] = crrtStore.plans$.value;
  return {
    ratesMlH: bags.map(bag => bag.rateMlH),
    volumesMl: bags.map(bag => getRemainingMl(bag, nowMs)),
    finishTexts: bags.map(bag => describeFinishTime(bag, nowMs)),
    alertTimesMs: bags.map(
      bag =>
        bagStore.alerts$.value.find(({id}) => id === `bag:${bag.id}`)?.fireAtMs,
    ),
    result: getPullResult(plan, sumDripRates(plan, bags, nowMs), nowMs),
  };
}

/**
 * Enters the shift as a nurse would, charting the balances of `chartedStates`
 * each hour and relaunching after each. Returns the app's state for each minute.
 */
export function simulateApp(startTime, chartedStates) {
  const services = createTestServices({localTime: startTime});
  const {clock} = services;
  let stores = createStores(services);
  startShift(stores, clock.getNowMs());

  const states = [readState(stores, clock.getNowMs())];
  for (let minute = 1; minute <= SHIFT_DURATION_MIN; minute += 1) {
    clock.advance(MINUTE_MS);
    enterBagChanges(stores, minute, clock.getNowMs());
    enterPlanChanges(stores, minute, clock.getNowMs(), chartedStates[minute]);
    if (minute % 60 === 0) {
      stores = createStores(services);
    }
    states.push(readState(stores, clock.getNowMs()));
  }
  return states;
}
