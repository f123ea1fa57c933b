import {readdirSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {createStores} from '@app/createStores';
import {eventContentSchema} from '@modules/codes/eventContent';
import {STORAGE_FORMAT_VERSION} from '@storage/recordCodec';
import {writeSampleData} from '../../dev/sampleData/writeSampleData';
import {writeEveryRecord} from '../../dev/storage/writeEveryRecord';
import {getRowTexts} from '../codeLog/openCodeLog';
import {getLatestEntries} from '../liveCode/liveCodeDriver';
import {
  getControl,
  launchApp,
  openTab,
  tapControl,
  typeText,
} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';
import {expectText, expectTimers} from './support/screenDriver';
import {getKeyKind, readVisibleRecords} from './support/storedRecords';

const FIXTURE_DIRECTORY = `${__dirname}/../fixtures/storage`;
const fileNames = readdirSync(FIXTURE_DIRECTORY).filter(name =>
  name.endsWith('.json'),
);
const readFixture = fileName => require(`${FIXTURE_DIRECTORY}/${fileName}`);

function createFixtureServices(fileName) {
  const {writtenAt, records} = readFixture(fileName);
  return createTestServices({localTime: writtenAt, settings: null, records});
}

describe('the fixtures cover', () => {
  const storedTexts = fileNames.flatMap(name =>
    Object.entries(readFixture(name).records),
  );

  test('every format', () => {
    for (let version = 1; version <= STORAGE_FORMAT_VERSION; version += 1) {
      expect(fileNames).toContain(`format-${version}.json`);
    }
  });

  test('every kind of key that the app reads or writes', () => {
    const services = createTestServices({settings: null});
    const spies = ['getString', 'setString'].map(name =>
      jest.spyOn(services.storage, name),
    );
    writeSampleData(services);
    writeEveryRecord(services);
    readVisibleRecords(createStores(services));

    const usedKinds = new Set(
      spies.flatMap(spy => spy.mock.calls.map(([key]) => getKeyKind(key))),
    );
    storedTexts.forEach(([key]) => usedKinds.delete(getKeyKind(key)));
    expect([...usedKinds]).toEqual([]);
  });

  test('every type of event', () => {
    const storedTypes = storedTexts
      .filter(([key]) => key.includes('/event/'))
      .map(([, text]) => JSON.parse(text).value?.type);
    expect(storedTypes).toEqual(
      expect.arrayContaining(
        eventContentSchema.options.map(({shape}) => shape.type.value),
      ),
    );
  });
});

describe.each(fileNames)('%s', fileName => {
  test('has no unreadable record', () => {
    const stores = createStores(createFixtureServices(fileName));
    readVisibleRecords(stores);
    expect([...stores.repository.unreadableRecords$.value]).toEqual([]);
  });

  describe('in the app', () => {
    beforeEach(() => launchApp(createFixtureServices(fileName)));
    afterEach(() => expect(screen.queryByText(/can’t be opened/)).toBeNull());

    test('resumes the active code', () => {
      expectTimers(/1:20/, /0:20/);
      expect(getControl('Stop Ultrasound timer')).toBeOnTheScreen();
      expect(getLatestEntries()).toEqual([
        '00:40, Amiodarone 300 mg, Ordered, not confirmed, Voice',
        '00:20, Ultrasound timer started, Tap',
        '00:20, Epinephrine 1 mg, Default dose, Tap',
        '00:00, Compressions started, Tap',
      ]);
    });

    test('shows the ended code', async () => {
      await tapControl('Back');
      expect(getControl(/^10:00/)).toHaveTextContent(
        '10:00ROSC4 min · 1 shock · 1 epi3 entries to check',
      );
      await tapControl(/^10:00/);
      expect(getRowTexts().slice(0, 12)).toEqual([
        '00:00 | 10:00:00 | Compressions started | Tap',
        '00:20 | 10:00:20 | Pulse check | Tap',
        '00:40 | 10:00:40 | VF | Initial rhythm · Tap',
        '00:50 | 10:00:50 | IO, left tibia | Late entry',
        '01:00 | 10:01:00 | Shock 1 · 200 J | Watch | Energy assumed',
        '01:00 | 10:01:00 | Compressions started | Automatic',
        '01:10 | 10:01:10 | Epinephrine 1 mg | Voice · Default dose · Heard 2 times',
        '01:25 | 10:01:25 | Amiodarone 300 mg | Voice · Heard 2 times | Ordered, not confirmed',
        '01:35 | 10:01:35 | call the family | Voice note',
        '01:55 | 10:01:55 | Normal saline 1,000 mL | Tap · Edited',
        '02:15 | 10:02:15 | Atropine 1 mg | Tap · Entered in error',
        '02:55 | 10:02:55 | Intubated | From a note · Late entry',
      ]);
    });

    test('shows the bed’s bags, CRRT plan and reminders', async () => {
      await tapControl('Back');
      await openTab('Critical Care');
      [
        'Bed 4',
        '80 kg',
        '0.1 mcg/kg/min',
        '245 mL left',
        'Empty at 19:20',
      ].forEach(expectText);
      await tapControl('CRRT', 'tab');
      ['In 70', 'Out 10', 'PRBC 300 mL', '210 mL/h', 'Full at 13:30'].forEach(
        expectText,
      );
      await tapControl('Reminders', 'tab');
      ['Due 12:00 · every 4 h', 'Due 11:00 · done 11:00'].forEach(expectText);
    });

    test('shows the changed presets', async () => {
      await tapControl('Back');
      await openTab('Critical Care');
      await tapControl(/^Calculator/);
      await typeText('Search presets', 'unit mix');
      expectText('Unit mix');
      await typeText('Search presets', 'heparin');
      expect(screen.queryByText('Heparin')).toBeNull();
    });

    test('shows the settings', async () => {
      await tapControl('Back');
      await openTab('Settings');
      ['English (UK)', '20 min before a bag runs out'].forEach(expectText);
      await tapControl(/^Default doses/);
      expectText('75 mg, then 50 mg');
    });
  });
});
