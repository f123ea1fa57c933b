import {formatMessage} from '@helpers/formatMessage';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {createTimestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import {getDrug} from '@modules/catalog/helpers/drugs';
import {useSettings} from '@modules/settings/hooks/useSettings';
import type {EventContent} from '../../eventContent';
import {createDrugContent} from '../../helpers/createContent';
import {getPrefilledDose} from '../../helpers/sheetDefaults';
import {useEventForm} from '../forms/useEventForm';
import {EventFormSheet} from './EventFormSheet';
import {PreviousDose} from './PreviousDose';
import {useOpenedAtMs} from './useOpenedAtMs';
import {useRecordTap, type TapSheetProps} from './useRecordTap';

export function DoseSheet({drugId, ...tap}: TapSheetProps & {drugId: string}) {
  const {store} = tap;
  const settings = useSettings();
  const recordTap = useRecordTap(tap);
  const openedAtMs = useOpenedAtMs();

  const tappedAtMs = tap.tappedAtMs ?? openedAtMs;
  const getDefaultDose = (catalogId: string) =>
    getPrefilledDose(store.log$.value.state, settings, catalogId, tappedAtMs);
  const form = useEventForm(
    createDrugContent(drugId, {dose: getDefaultDose(drugId)}),
    {getDefaultDose},
  );

  function recordDose(content: EventContent) {
    const {event} = recordTap(content);
    // The form has already asked for a second look at an implausible dose.
    const {reviewReasons} = event;
    if (reviewReasons.length === 1 && reviewReasons[0] === 'implausibleDose') {
      store.confirmEvent(event.id);
    }
  }

  return (
    <EventFormSheet
      title={getDrug(form.values.catalogId).label}
      subtitle={formatMessage(messages.liveCode.dose.time, {
        time: formatClockTimeWithSeconds(createTimestamp(tappedAtMs)),
      })}
      form={form}
      onSubmit={recordDose}>
      <PreviousDose store={store} drugId={drugId} tappedAtMs={tappedAtMs} />
    </EventFormSheet>
  );
}
