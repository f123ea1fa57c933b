import {
  FILTER_CHANGE,
  FLUID_ORDERS,
  LINES,
  PRBC_UNITS,
  SHIFT_DURATION_MIN,
} from './shiftScript';

/** The reference model imports nothing from the app: it moves fluid one minute at a time. */

const getRateMlH = (line, minute) =>
  line.rates.findLast(({atMin}) => atMin <= minute).rateMlH;

const isFilterRunning = minute =>
  minute < FILTER_CHANGE.startMin || minute >= FILTER_CHANGE.endMin;

const getPrbcMl = minute =>
  PRBC_UNITS.find(({atMin}) => atMin === minute)?.volumeMl ?? 0;

function getNetIntakeMlH(minute) {
  return LINES.filter(line => line.bed === 'crrtBed' && line.kind === 'drip')
    .map(line => getRateMlH(line, minute))
    .reduce(
      (sum, rateMlH) => sum + rateMlH,
      FLUID_ORDERS.tubeFeedMlH - FLUID_ORDERS.urineMlH,
    );
}

/** Projects the rest of the shift at the current rates, and spreads the excess over it. */
function projectPull(startMinute, balanceMl) {
  let excessMl = balanceMl - FLUID_ORDERS.goalNetMl;
  let runningMin = 0;
  for (let minute = startMinute; minute < SHIFT_DURATION_MIN; minute += 1) {
    excessMl += getNetIntakeMlH(startMinute) / 60 + getPrbcMl(minute);
    runningMin += isFilterRunning(minute) ? 1 : 0;
  }
  return {
    pullMlH: (60 * excessMl) / runningMin,
    downtimeMin: SHIFT_DURATION_MIN - startMinute - runningMin,
  };
}

/** The state at the start of each minute, after that minute's rate and bag changes. */
export function simulateReference() {
  const states = [];
  let volumesMl = LINES.map(line => line.volumeMl);
  let balanceMl = FLUID_ORDERS.startBalanceMl;
  let projection;

  for (let minute = 0; minute <= SHIFT_DURATION_MIN; minute += 1) {
    volumesMl = LINES.map((line, index) =>
      line.bagChangesMin.includes(minute) ? line.volumeMl : volumesMl[index],
    );
    if (minute % 60 === 0 && minute < SHIFT_DURATION_MIN) {
      projection = projectPull(minute, balanceMl);
    }
    const ratesMlH = LINES.map(line => getRateMlH(line, minute));
    states.push({volumesMl, ratesMlH, balanceMl, ...projection});

    volumesMl = volumesMl.map((ml, index) => ml - ratesMlH[index] / 60);
    const pullMlH = isFilterRunning(minute) ? projection.pullMlH : 0;
    balanceMl += (getNetIntakeMlH(minute) - pullMlH) / 60 + getPrbcMl(minute);
  }
  return states;
}
