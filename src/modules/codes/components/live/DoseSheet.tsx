import History from 'lucide-react-native/icons/history';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Typography} from '@components/Typography';
import {formatDuration} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {getDrug} from '@modules/catalog/helpers/drugs';
import {useSettings} from '@modules/settings/hooks/useSettings';
import type {EventContent} from '../../eventContent';
import {createDrugContent} from '../../helpers/createContent';
import {describeEvent} from '../../helpers/describeEvent';
import {isUnconfirmedOrder, isVoided} from '../../helpers/eventPredicates';
import {findLast} from '../../helpers/findLast';
import {isSameDrug} from '../../helpers/findMergeTarget';
import {getPrefilledDose} from '../../helpers/getPrefilledDose';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {useEventForm} from '../forms/useEventForm';
import {ElapsedTime} from './ElapsedTime';
import {EventFormSheet} from './EventFormSheet';
import {useOpenedAtMs} from './useOpenedAtMs';
import {useRecordTap, type TapSheetProps} from './useRecordTap';

const text = messages.liveCode.dose;

export function DoseSheet({drugId, ...tap}: TapSheetProps & {drugId: string}) {
  const {store} = tap;
  const settings = useSettings();
  const recordTap = useRecordTap(tap);
  const openedAtMs = useOpenedAtMs();

  const getDefaultDose = (catalogId: string) =>
    getPrefilledDose(
      store.log$.value.state,
      settings,
      catalogId,
      tap.tappedAtMs ?? openedAtMs,
    );
  const form = useEventForm(
    createDrugContent(drugId, {dose: getDefaultDose(drugId)}),
    {getDefaultDose},
  );

  function recordDose(content: EventContent) {
    const {event} = recordTap(content);
    // The form has already asked for a second look at an implausible dose.
    if (event.reviewReasons.join() === 'implausibleDose') {
      store.confirmEvent(event.id);
    }
  }

  return (
    <EventFormSheet
      title={getDrug(form.values.catalogId).label}
      form={form}
      onSubmit={recordDose}>
      <PreviousDose store={store} drugId={drugId} />
    </EventFormSheet>
  );
}

/** The latest bolus of the drug or of another of its salts. It updates if a dose is spoken meanwhile. */
function PreviousDose({store, drugId}: {store: CodeLogStore; drugId: string}) {
  const dose = useSubjectSelector(store.log$, ({events}) =>
    findLast(
      events,
      event =>
        event.ordinal !== null &&
        !isVoided(event) &&
        isSameDrug(event, drugId, true),
    ),
  );
  const tone = dose ? 'brand' : 'muted';

  return (
    <View
      className={`flex-row items-center gap-2 rounded-button px-3 py-2 ${
        dose ? 'bg-brandTint' : 'bg-raised'
      }`}>
      <Glyph icon={History} color={tone} size={18} />
      {dose ? (
        <ElapsedTime
          sinceMs={dose.occurredAt.epochMs}
          formatElapsed={elapsedMs =>
            formatMessage(isUnconfirmedOrder(dose) ? text.ordered : text.last, {
              dose: describeEvent(dose),
              age: formatDuration(elapsedMs),
            })
          }
          variant="labelLarge"
          color={tone}
          className="flex-1"
        />
      ) : (
        <Typography variant="labelLarge" color={tone} className="flex-1">
          {text.none}
        </Typography>
      )}
    </View>
  );
}
