/** A 12-hour shift. Times are elapsed minutes; each `rateMlH` was worked out from its dose. */

export const SHIFT_DURATION_MIN = 720;
export const WEIGHTS_KG = {crrtBed: 80, otherBed: 62};

const describeDrug = (amount, amountUnit, volumeMl, doseUnit) => ({
  kind: 'drip',
  volumeMl,
  concentration: {amount, amountUnit, volumeMl},
  doseUnit,
});
const CRRT_BAG = {
  bed: 'crrtBed',
  kind: 'crrt',
  volumeMl: 5000,
  concentration: null,
  doseUnit: null,
};

export const FILTER_CHANGE = {startMin: 420, endMin: 465};

const describeCrrtRates = rateMlH => [
  {atMin: 0, rateMlH},
  {atMin: FILTER_CHANGE.startMin, rateMlH: 0},
  {atMin: FILTER_CHANGE.endMin, rateMlH},
];

export const LINES = [
  {
    name: 'Norepinephrine',
    bed: 'crrtBed',
    ...describeDrug(4, 'mg', 250, 'mcg/kg/min'),
    rates: [
      {atMin: 0, dose: 0.1, rateMlH: 30},
      {atMin: 100, dose: 0.15, rateMlH: 45},
      {atMin: 425, dose: 0.05, rateMlH: 15},
    ],
    bagChangesMin: [340],
  },
  {
    name: 'Vasopressin',
    bed: 'crrtBed',
    ...describeDrug(20, 'units', 100, 'units/min'),
    rates: [
      {atMin: 0, dose: 0.03, rateMlH: 9},
      {atMin: 200, dose: 0.04, rateMlH: 12},
    ],
    bagChangesMin: [535],
  },
  {
    name: 'Propofol',
    bed: 'crrtBed',
    ...describeDrug(1, 'g', 100, 'mcg/kg/min'),
    rates: [
      {atMin: 0, dose: 20, rateMlH: 9.6},
      {atMin: 290, dose: 30, rateMlH: 14.4},
      {atMin: 590, dose: 0, rateMlH: 0},
      {atMin: 640, dose: 15, rateMlH: 7.2},
    ],
    bagChangesMin: [485],
  },
  {
    name: 'Heparin',
    bed: 'otherBed',
    ...describeDrug(25_000, 'units', 250, 'units/kg/h'),
    rates: [
      {atMin: 0, dose: 18, rateMlH: 11.16},
      {atMin: 400, dose: 20, rateMlH: 12.4},
    ],
    bagChangesMin: [],
  },
  {
    name: 'Insulin',
    bed: 'otherBed',
    ...describeDrug(100, 'units', 100, 'units/h'),
    rates: [
      {atMin: 0, dose: 4, rateMlH: 4},
      {atMin: 130, dose: 6, rateMlH: 6},
      {atMin: 450, dose: 2.5, rateMlH: 2.5},
    ],
    bagChangesMin: [],
  },
  {
    name: 'Dialysate',
    ...CRRT_BAG,
    rates: describeCrrtRates(1000),
    bagChangesMin: [290, 620],
  },
  {
    name: 'Effluent',
    ...CRRT_BAG,
    rates: describeCrrtRates(1200),
    bagChangesMin: [245, 530],
  },
];

export const FLUID_ORDERS = {
  goalNetMl: -1200,
  startBalanceMl: 150,
  tubeFeedMlH: 40,
  urineMlH: 25,
};

export const PRBC_UNITS = [
  {id: 'prbc-1', atMin: 150, volumeMl: 300},
  {id: 'prbc-2', atMin: 490, volumeMl: 320},
];
