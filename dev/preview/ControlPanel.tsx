import {MINUTE_MS, SECOND_MS} from '@helpers/timeUnits';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {PERMISSION_NAMES, type PermissionName} from '@services/Permissions';
import type {DevControls} from './createDevControls';
import {WatchFace} from './watch/WatchFace';

const SAMPLE_PHRASES = [
  'give 1 mg epi',
  'happy given',
  'pulse check',
  'patient looks pale',
  'we have a pulse',
];
const CLOCK_STEPS_MS = {
  '+15 s': 15 * SECOND_MS,
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 h': 60 * MINUTE_MS,
};
const PERMISSION_LABELS: Record<PermissionName, string> = {
  microphone: 'Microphone',
  speechRecognition: 'Speech',
  notifications: 'Notifications',
  exactAlarms: 'Exact alarms',
};

export function ControlPanel({controls}: {controls: DevControls}) {
  const lastSharedItem = useSubjectSelector(
    controls.services.outputs.sharedItems$,
    items => items.at(-1),
  );

  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Say (start a code first)</h2>
      <form
        action={form => controls.emitTranscript(String(form.get('phrase')))}>
        <input
          name="phrase"
          aria-label="Phrase"
          placeholder="Any phrase"
          autoComplete="off"
        />
        <button>Say</button>
      </form>
      <div>
        {SAMPLE_PHRASES.map(phrase => (
          <button key={phrase} onClick={() => controls.emitTranscript(phrase)}>
            “{phrase}”
          </button>
        ))}
        <button onClick={() => controls.playScriptedCode()}>
          Play a scripted code
        </button>
      </div>

      <h2>Clock</h2>
      <div>
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => controls.advanceClock(durationMs)}>
            {label}
          </button>
        ))}
      </div>

      <h2>Deny a permission</h2>
      <div>
        {PERMISSION_NAMES.map(name => (
          <label key={name}>
            <input
              type="checkbox"
              onChange={event =>
                controls.setPermission(
                  name,
                  event.target.checked ? 'blocked' : 'granted',
                )
              }
            />
            {PERMISSION_LABELS[name]}
          </label>
        ))}
      </div>

      <h2>Data</h2>
      <div>
        <button onClick={controls.loadSampleData}>Load sample data</button>
        <button onClick={controls.relaunchApp}>Relaunch</button>
        <label>
          <input
            type="checkbox"
            onChange={event => controls.setWritesFailing(event.target.checked)}
          />
          Writes fail
        </label>
      </div>

      <h2>Watch</h2>
      <WatchFace watch={controls.services.simulatedWatch} />

      {lastSharedItem && (
        <>
          <h2>Shared: {lastSharedItem.name}</h2>
          {lastSharedItem.format === 'pdf' ? (
            <iframe
              title="Shared code sheet"
              sandbox=""
              srcDoc={lastSharedItem.content}
            />
          ) : (
            <pre>{lastSharedItem.content}</pre>
          )}
        </>
      )}
    </aside>
  );
}
