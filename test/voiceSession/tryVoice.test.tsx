import {screen} from '@testing-library/react-native';
import {getTranscriptSpans} from '@modules/voice/helpers/getTranscriptSpans';
import {
  launchApp,
  openTab,
  speakPhrase,
  tapControl,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';

async function openTryVoice(services = createTestServices()) {
  await launchApp(services);
  await openTab('Settings');
  await tapControl(/^Try voice/);
  return services;
}

test('Try voice shows what a phrase would log', async () => {
  await openTryVoice();
  await speakPhrase('lidocaine seventy five is in');

  expect(screen.getByText('Lidocaine 75 mg')).toBeOnTheScreen();
});

test('Try voice shows the default dose that would be charted', async () => {
  await openTryVoice();
  await speakPhrase('magnesium is in');

  expect(screen.getByText('Magnesium sulfate 2 g')).toBeOnTheScreen();
});

test('Try voice stores nothing', async () => {
  const {storage} = await openTryVoice();
  const recordsBefore = new Map(storage.records);
  await speakPhrase('epi is in');

  expect(storage.records).toEqual(recordsBefore);
});

test('leaving Try voice turns the microphone off', async () => {
  const {speechRecognizer} = await openTryVoice();
  await tapControl('Back');

  expect(speechRecognizer.state.isListening).toBe(false);
});

test('a missing permission shows its cause, and granting it starts voice', async () => {
  const services = createTestServices();
  services.permissions.statuses.microphone = 'requestable';
  await openTryVoice(services);
  expect(
    screen.getByText('Microphone or speech not allowed'),
  ).toBeOnTheScreen();

  await tapControl(/^Voice off – use buttons/);
  await tapControl(/^Microphone$/);

  expect(services.speechRecognizer.state.isListening).toBe(true);
});

test('the strip highlights the corrected term', () => {
  expect(getTranscriptSpans('happy given')[0]).toEqual({
    text: 'epi',
    isTerm: true,
  });
});

test('the strip shows the end of a long transcript', () => {
  const spans = getTranscriptSpans(`${'and so on '.repeat(20)}epi is in`);

  expect(spans.map(span => span.text).join('')).toMatch(/^….{40,56}$/);
  expect(spans.map(span => span.text).join('')).toMatch(/epi is in$/);
});
