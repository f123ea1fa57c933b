import {screen} from '@testing-library/react-native';
import {CompressionCard} from '@modules/codes/components/live/CompressionCard';
import {ElapsedTime} from '@modules/codes/components/live/ElapsedTime';
import {EpinephrineCard} from '@modules/codes/components/live/EpinephrineCard';
import {LatestEntries} from '@modules/codes/components/live/LatestEntries';
import {LiveTranscript} from '@modules/voice/components/LiveTranscript';
import {createDataset} from '../factories/createDataset';
import {
  advanceClock,
  launchApp,
  runAction,
  speakPhrase,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';

const OWNERS = [
  CompressionCard,
  ElapsedTime,
  EpinephrineCard,
  LatestEntries,
  LiveTranscript,
];

function getHostElements() {
  return screen.UNSAFE_root.findAll(({type}) => typeof type === 'string');
}

function getOwnerName(element) {
  if (OWNERS.includes(element.type)) {
    return element.type.name;
  }
  return element.parent ? getOwnerName(element.parent) : 'other';
}

/** The owners of the host elements that `action` renders: each gets a new props object. */
async function findRenderedOwners(action) {
  const earlierProps = new Set(getHostElements().map(({props}) => props));
  await action();
  const names = getHostElements()
    .filter(({props}) => !earlierProps.has(props))
    .map(getOwnerName);
  return [...new Set(names)].sort();
}

let services;

beforeEach(async () => {
  const dataset = createDataset({endedCodeCount: 2, activeEventCount: 4});
  services = await launchApp(createTestServices(dataset));
});

test('a tick renders only the timers', async () => {
  expect(await findRenderedOwners(() => advanceClock(1000))).toEqual([
    'CompressionCard',
    'ElapsedTime',
    'EpinephrineCard',
  ]);
});

test('a partial result renders only the transcript', async () => {
  const emitPartial = () =>
    services.speechRecognizer.emitEvent({type: 'partial', text: 'give amio'});
  expect(await findRenderedOwners(() => runAction(emitPartial))).toEqual([
    'LiveTranscript',
  ]);
});

test('a spoken note renders only the transcript and the latest entries', async () => {
  expect(
    await findRenderedOwners(() => speakPhrase('who has the chart')),
  ).toEqual(['LatestEntries', 'LiveTranscript']);
});
