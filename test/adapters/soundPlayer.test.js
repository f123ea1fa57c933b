import {createSoundPlayer} from '@adapters/createSoundPlayer';
import {flushPromises} from './support/flushPromises';

jest.mock('@assets/sounds/alert.wav', () => 1);
jest.mock('@assets/sounds/cue.wav', () => 2);
jest.mock('@assets/sounds/metronome.wav', () => 3);

function createHarness() {
  const player = {
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    seekTo: jest.fn(async () => {}),
  };
  const library = {
    setAudioModeAsync: jest.fn(async () => {}),
    createAudioPlayer: jest.fn(() => player),
  };
  return {player, library, soundPlayer: createSoundPlayer(library)};
}

test('plays in silent mode without disturbing the audio session', () => {
  const {soundPlayer, library} = createHarness();
  soundPlayer.play('alert');

  expect(library.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    allowsRecording: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(library.createAudioPlayer.mock.calls[0][1]).toEqual({
    keepAudioSessionActive: true,
  });
});

test('rewinds a tone that has already played', async () => {
  const {soundPlayer, player} = createHarness();
  soundPlayer.play('cue');
  player.currentTime = 0.4;
  soundPlayer.play('cue');
  await flushPromises();

  expect(player.seekTo.mock.calls).toEqual([[0]]);
  expect(player.play).toHaveBeenCalledTimes(2);
});

test('starts and stops the looping metronome once', () => {
  const {soundPlayer, player} = createHarness();
  soundPlayer.startMetronome();
  soundPlayer.startMetronome();
  soundPlayer.stopMetronome();
  soundPlayer.stopMetronome();

  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('can start the metronome after a failed start', () => {
  const {soundPlayer, player} = createHarness();
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  soundPlayer.startMetronome();
  soundPlayer.startMetronome();

  expect(player.play).toHaveBeenCalledTimes(2);
});
