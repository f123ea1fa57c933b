import {describeTimeline} from '@modules/debrief/helpers/describeTimeline';
import {getMilestones} from '@modules/debrief/helpers/getMilestones';
import {layOutTimeline} from '@modules/debrief/helpers/layOutTimeline';
import {startTestCode} from '../factories/startTestCode';
import {createLongCode} from './createLongCode';
import {
  createVfCode,
  endCodeAt,
  EPINEPHRINE,
  getDebrief,
} from './scriptedCodes';

const PHONE_WIDTH = 304;

const layOutCode = code =>
  layOutTimeline(getDebrief(code).timeline, PHONE_WIDTH);

test('the description gives the time of each pause, shock, drug and ROSC', () => {
  expect(describeTimeline(getDebrief(createVfCode()).timeline)).toBe(
    'Timeline of 18:00. Compressions paused at 1:22, 3:31, 5:47, 9:54. ' +
      'Shocks at 1:31, 3:47, 5:55. Epinephrine at 4:36, 8:36. Other drugs at 6:40. ' +
      'Airway, access, fluids and procedures at 11:40. ROSC at 10:00.',
  );
});

test('the description summarizes a long lane', () => {
  expect(describeTimeline(getDebrief(createLongCode(300)).timeline)).toContain(
    'Shocks: 42, from 1:46 to 1:30:41.',
  );
});

test.each([
  [120, ['0:00', '0:30', '1:00', '1:30', '2:00']],
  [18 * 60, ['0 min', '5 min', '10 min', '15 min']],
  [3 * 3600, ['0 h', '1 h', '2 h', '3 h']],
  [4 * 86_400, ['0 h', '24 h', '48 h', '72 h', '96 h']],
])('a code of %d s has round axis labels', (durationSeconds, expected) => {
  const {labels} = layOutCode(
    endCodeAt(startTestCode(), durationSeconds, 'death'),
  );
  const axisLabels = labels.filter(label => label.anchor === 'middle');
  expect(axisLabels.map(label => label.text)).toEqual(expected);
});

test('a code of no duration has finite coordinates', () => {
  const code = startTestCode();
  code.tapEvent(0, EPINEPHRINE);
  const {shapes, labels} = layOutCode(code);
  const coordinates = [
    ...shapes.map(({path}) => path),
    ...labels.map(({x}) => x),
  ];
  expect(coordinates.join()).not.toMatch(/NaN|Infinity/);
});

test('an unconfirmed order is outlined and explained', () => {
  const code = startTestCode();
  code.speakEvent(30, EPINEPHRINE, 'order');
  const {shapes, labels} = layOutCode(code);
  expect(shapes.filter(({color}) => color === 'brand')).toMatchObject([
    {isOutlined: true},
  ]);
  expect(labels.map(label => label.text)).toContain('Not confirmed');
});

test('the key times list the first of each intervention', () => {
  expect(
    getMilestones(createVfCode().getLog()).map(({title, offsetMs}) => [
      title,
      offsetMs / 1000,
    ]),
  ).toEqual([
    ['Code started', 0],
    ['Initial rhythm: VF', 84],
    ['Shock 1 · 200 J', 91],
    ['Epinephrine 1 mg', 276],
    ['ROSC', 600],
    ['Code ended: ROSC', 1080],
  ]);
});
