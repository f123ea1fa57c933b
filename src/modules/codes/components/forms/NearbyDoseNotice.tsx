import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Notice} from '@components/Notice';
import {formatMessage} from '@helpers/formatMessage';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import type {EventContent} from '../../eventContent';
import {describeEvent} from '../../helpers/describeEvent';
import {findNearbyDose} from '../../helpers/findNearbyDose';
import type {CodeLogStore} from '../../observables/createCodeLogStore';

const text = messages.eventForms.drug;

type Props = {
  store: CodeLogStore;
  /** The events that saving would add. */
  contents: readonly EventContent[];
  occurredAtMs: number;
};

/** Warns of a possible duplicate, because back-charting and note conversion never merge. */
export function NearbyDoseNotice({store, contents, occurredAtMs}: Props) {
  const {events} = store.log$.value;
  const dose = contents
    .map(content => findNearbyDose(events, content, occurredAtMs))
    .find(Boolean);
  if (!dose) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={formatMessage(text.alreadyLogged, {
        dose: describeEvent(dose),
        time: formatClockTimeWithSeconds(dose.occurredAt),
      })}
      detail={text.addsDose}
    />
  );
}
