import {screen} from '@testing-library/react-native';
import {PERMISSION_NAMES} from '@services/Permissions';
import {advanceSeconds, getLatestEntries} from '../liveCode/liveCodeDriver';
import {
  launchApp,
  longPressControl,
  speakPhrase,
  tapControl,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';
import {expectTimers} from './support/screenDriver';

const DENIALS = [
  ...PERMISSION_NAMES.map(name => [name]),
  [...PERMISSION_NAMES],
];

test.each(DENIALS.map(names => [names]))(
  'with %j denied, a first launch runs a code that logs and alerts',
  async names => {
    const services = createTestServices({settings: null});
    names.forEach(name => (services.permissions.statuses[name] = 'blocked'));
    if (names.includes('notifications') || names.includes('exactAlarms')) {
      services.alertScheduler.schedule = () =>
        Promise.reject(new Error('simulated denial'));
    }
    const hasVoice =
      !names.includes('microphone') && !names.includes('speechRecognition');

    await launchApp(services);
    await tapControl('Allow and continue');
    await tapControl('Start Code');
    await longPressControl('Epi');
    await speakPhrase('amio three hundred is in');
    await advanceSeconds(240);

    expect(screen.queryByText('Voice off – use buttons') === null).toBe(
      hasVoice,
    );
    expect(getLatestEntries()).toHaveLength(hasVoice ? 3 : 2);
    expectTimers(/\+2:00/, /Epi due now/);
    expect(services.outputs.sounds).toEqual(['cue', 'alert', 'alert']);
  },
);
