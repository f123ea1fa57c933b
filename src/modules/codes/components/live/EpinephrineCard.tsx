import {formatDuration} from '@helpers/formatDuration';
import {formatCount, formatMessage} from '@helpers/formatMessage';
import {MINUTE_MS, SECOND_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {EPINEPHRINE_ID} from '@modules/catalog/helpers/drugs';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {isUnconfirmedOrder} from '../../helpers/eventPredicates';
import {getEpinephrineTimer} from '../../helpers/timers';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {TimerCard} from './TimerCard';

const text = messages.liveCode.epinephrine;

type Props = {store: CodeLogStore; isInRosc: boolean};

export function EpinephrineCard({store, isInRosc}: Props) {
  const {epinephrineIntervalMin} = useSettings();
  // The timer depends only on this dose and on ROSC, so other events do not re-render it.
  const lastDose = useSubjectSelector(
    store.log$,
    log => log.state.lastDoses[EPINEPHRINE_ID],
  );
  const nowMs = useNowMs(SECOND_MS, lastDose?.occurredAt.epochMs);
  const timer = getEpinephrineTimer(
    store.log$.value.state,
    epinephrineIntervalMin,
    nowMs,
  );

  if (!timer || !lastDose) {
    return (
      <TimerCard
        title={text.noDose}
        time={null}
        progress={{fraction: 0, tone: 'brand'}}
        detail={formatMessage(text.interval, {minutes: epinephrineIntervalMin})}
      />
    );
  }

  const time = formatDuration(timer.elapsedMs);
  if (isInRosc) {
    return (
      <TimerCard
        title={text.title}
        time={time}
        detail={formatCount(text.alertOff, timer.doseCount)}
      />
    );
  }
  return (
    <TimerCard
      tone={timer.isDue ? 'warning' : undefined}
      title={timer.isDue ? text.due : text.title}
      time={time}
      progress={{
        fraction: timer.elapsedMs / (epinephrineIntervalMin * MINUTE_MS),
        tone: timer.isDue ? 'warning' : 'brand',
      }}
      detail={formatMessage(
        isUnconfirmedOrder(lastDose) ? text.sinceOrder : text.sinceDose,
        {number: timer.doseCount},
      )}
    />
  );
}
