import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import type {Alert} from '@services/AlertScheduler';
import type {CrrtPlan} from '../types';
import {describeVolume} from './formatCrrt';
import {BALANCE_LIFETIME_MS} from './getPullResult';

const {alerts: text} = messages.crrt;

/** The alerts for each pending volume, for the next balance and for the end of the window. */
export function deriveCrrtAlerts(plan: CrrtPlan, bed: Bed): Alert[] {
  const createAlert = (
    id: string,
    fireAtMs: number,
    {title, body}: {title: string; body: string},
    volume = '',
  ): Alert => ({
    id,
    fireAtMs,
    title: formatMessage(title, {volume}),
    body: formatMessage(body, {bed: bed.label}),
    target: {screen: 'criticalCare', bedId: bed.id, tab: 'crrt'},
  });

  const alerts = plan.scheduledVolumes
    .filter(volume => volume.status === 'pending')
    .map(volume =>
      createAlert(
        `crrtVolume:${volume.id}`,
        volume.dueAt.epochMs,
        text.volume,
        describeVolume(volume),
      ),
    );
  if (plan.window) {
    const {balanceRecordedAt, endsAt} = plan.window;
    const staleAtMs = balanceRecordedAt.epochMs + BALANCE_LIFETIME_MS;
    if (staleAtMs < endsAt.epochMs) {
      alerts.push(
        createAlert(`crrtBalance:${bed.id}`, staleAtMs, text.balance),
      );
    }
    alerts.push(
      createAlert(`crrtWindow:${bed.id}`, endsAt.epochMs, text.window),
    );
  }
  return alerts;
}
