import {useEffect, useReducer} from 'react';
import {formatDuration} from '@helpers/formatDuration';
import {useSubjectValue} from '@hooks/useSubjectValue';
import type {WatchAction} from '@modules/watch/types';
import {COLORS} from '@styles/tokens';
import type {SimulatedWatch} from './createSimulatedWatch';
import {
  getCompressionReading,
  getEpinephrineReading,
  type TimerReading,
} from './timerReadings';
import './watchFace.css';

const TICK_INTERVAL_MS = 250;
const colors = COLORS.dark;
const BUTTONS: {action: WatchAction; label: string; background: string}[] = [
  {action: 'epinephrine', label: 'Epi', background: colors.brandFill},
  {action: 'shock', label: 'Shock', background: colors.dangerFill},
  {action: 'pulseCheck', label: 'Pulse Check', background: colors.raised},
];

type Props = {watch: SimulatedWatch};

function getStatusText(isPhoneReachable: boolean, queuedCount: number) {
  if (isPhoneReachable) {
    return queuedCount > 0 ? `Sending ${queuedCount}…` : '';
  }
  return queuedCount > 0
    ? `No phone · ${queuedCount} queued`
    : 'Phone unreachable';
}

function Timer({label, value, tone}: TimerReading) {
  return (
    <div className="watch-timer" style={{color: colors[tone]}}>
      {label}
      <strong>{value}</strong>
    </div>
  );
}

function WatchScreen({watch: {client, clock}}: Props) {
  const state = useSubjectValue(client.state$);
  const isPhoneReachable = useSubjectValue(client.isPhoneReachable$);
  const lockedActions = useSubjectValue(client.lockedActions$);
  const [, countTick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const interval = setInterval(countTick, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  const phoneNowMs = clock.getNowMs() + state.clockOffsetMs;
  const status = (
    <p className="watch-status" style={{color: colors.warning}}>
      {getStatusText(isPhoneReachable, state.queue.length)}
    </p>
  );

  if (!state.code) {
    return (
      <div className="watch-idle">
        <strong>No active code</strong>
        <p style={{color: colors.muted}}>Start a code on your phone.</p>
        {status}
      </div>
    );
  }
  return (
    <div className="watch-code">
      <strong className="watch-elapsed">
        Code {formatDuration(phoneNowMs - state.code.startedAt)}
      </strong>
      <Timer {...getCompressionReading(state.code, phoneNowMs)} />
      <Timer {...getEpinephrineReading(state, phoneNowMs)} />
      {status}
      {BUTTONS.map(({action, label, background}) => (
        <button
          key={action}
          style={{background}}
          onClick={() => client.tapAction(action)}>
          {lockedActions.includes(action) ? `✓ ${label}` : label}
        </button>
      ))}
    </div>
  );
}

/** The watch apps' screen in the DOM, with a switch that cuts the link. */
export function WatchFace({watch}: Props) {
  const isConnected = useSubjectValue(watch.isConnected$);
  return (
    <div>
      <section className="watch" aria-label="Watch face">
        <WatchScreen watch={watch} />
      </section>
      <label>
        <input
          type="checkbox"
          role="switch"
          checked={!isConnected}
          onChange={event => watch.setConnected(!event.target.checked)}
        />
        Disconnect watch
      </label>
    </div>
  );
}
