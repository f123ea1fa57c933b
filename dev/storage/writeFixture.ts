// Run once for each STORAGE_FORMAT_VERSION: npx tsx dev/storage/writeFixture.ts
import {existsSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {BehaviorSubject, NEVER, noop} from 'rxjs';
import {STORAGE_FORMAT_VERSION} from '@storage/recordCodec';
import {createFakeAlertScheduler} from '../fakes/createFakeAlertScheduler';
import {createFakeClock} from '../fakes/createFakeClock';
import {createFakeOutputs} from '../fakes/createFakeOutputs';
import {createFakePermissions} from '../fakes/createFakePermissions';
import {createFakeSpeechRecognizer} from '../fakes/createFakeSpeechRecognizer';
import {createMemoryStorage} from '../fakes/createMemoryStorage';
import {writeEveryRecord} from './writeEveryRecord';

const outputPath = path.join(
  __dirname,
  `../../test/fixtures/storage/format-${STORAGE_FORMAT_VERSION}.json`,
);
if (existsSync(outputPath)) {
  console.error(
    `${outputPath} exists. Phones hold data in that format, so raise STORAGE_FORMAT_VERSION to write a new fixture.`,
  );
  process.exit(1);
}

// The zone in which Jest runs.
process.env.TZ = 'America/New_York';
const clock = createFakeClock(Date.parse('2027-01-10T10:00:00'));
const permissions = createFakePermissions();
const records = new Map<string, string>();
let idCount = 0;

// createFakeServices imports React Native, which plain Node cannot load.
writeEveryRecord({
  ...createFakeOutputs(),
  alertScheduler: createFakeAlertScheduler(clock),
  appLifecycle: {isForeground$: new BehaviorSubject(true)},
  clock,
  createId: () => `fixture-${++idCount}`,
  DateTimePicker: () => null,
  permissions,
  speechRecognizer: createFakeSpeechRecognizer(clock, permissions),
  storage: createMemoryStorage(records),
  watchBridge: {linkState$: NEVER, messages$: NEVER, send: noop},
});

const fixture = {
  writtenAt: new Date(clock.getNowMs()).toISOString(),
  records: Object.fromEntries(records),
};
writeFileSync(outputPath, `${JSON.stringify(fixture, null, 2)}\n`);
console.log(`Wrote ${records.size} records to ${outputPath}`);
