import {formatMessage} from '@helpers/formatMessage';
import {MINUTE_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {Alert, AlertTarget} from '@services/AlertScheduler';
import type {CodeLog} from '../types';
import {
  CHARGE_CUE_MS,
  COMPRESSION_CYCLE_MS,
  getLastEpinephrineMs,
} from './timers';

const target: AlertTarget = {screen: 'liveCode'};
const text = messages.codes.alerts;

/** Every alert of the running timers, including those that are already past due. */
export function getCodeAlerts(
  {code, state}: CodeLog,
  epinephrineIntervalMin: number,
): Alert[] {
  if (code.status === 'ended' || state.roscEvent !== null) {
    return [];
  }
  const alerts: Alert[] = [];
  if (state.compressions.status === 'running') {
    const cycleEndMs = state.compressions.sinceMs + COMPRESSION_CYCLE_MS;
    alerts.push(
      {
        id: `charge:${code.id}`,
        title: text.chargeTitle,
        body: text.chargeBody,
        fireAtMs: cycleEndMs - CHARGE_CUE_MS,
        target,
        isCue: true,
      },
      {
        id: `compression:${code.id}`,
        title: text.compressionTitle,
        body: text.compressionBody,
        fireAtMs: cycleEndMs,
        target,
      },
    );
  }
  const lastDoseAtMs = getLastEpinephrineMs(state);
  if (lastDoseAtMs !== null) {
    alerts.push({
      id: `epinephrine:${code.id}`,
      title: text.epinephrineTitle,
      body: formatMessage(text.epinephrineBody, {
        minutes: epinephrineIntervalMin,
      }),
      fireAtMs: lastDoseAtMs + epinephrineIntervalMin * MINUTE_MS,
      target,
    });
  }
  return alerts;
}
