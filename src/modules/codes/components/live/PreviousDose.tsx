import History from 'lucide-react-native/icons/history';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Typography} from '@components/Typography';
import {formatDuration} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {TINT_CLASS_NAMES} from '@styles/tones';
import {createDrugContent} from '../../helpers/createContent';
import {describeEvent} from '../../helpers/describeEvent';
import {isUnconfirmedOrder} from '../../helpers/eventPredicates';
import {findLast} from '../../helpers/findLast';
import {isSameDrug} from '../../helpers/findMergeTarget';
import {findNearbyDose, isBolusOf} from '../../helpers/findNearbyDose';
import {isAwaitingTap} from '../../helpers/sheetDefaults';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {ElapsedTime} from './ElapsedTime';

const text = messages.liveCode.dose;

type Props = {store: CodeLogStore; drugId: string; tappedAtMs: number};

/** The latest bolus of the drug or of another of its salts. It updates if a dose is spoken meanwhile. */
export function PreviousDose({store, drugId, tappedAtMs}: Props) {
  const dose = useSubjectSelector(store.log$, ({events}) =>
    findLast(events, event => isBolusOf(event, drugId)),
  );
  // Frozen, so that the sheet's own entry raises no warning while the sheet closes.
  const [nearbyDose] = useState(() =>
    findNearbyDose(
      store.log$.value.events,
      createDrugContent(drugId),
      tappedAtMs,
    ),
  );
  const addsDose =
    nearbyDose !== undefined &&
    !(isSameDrug(nearbyDose, drugId) && isAwaitingTap(nearbyDose, tappedAtMs));
  const doseTone = addsDose ? 'warning' : 'brand';
  const tone = dose ? doseTone : 'muted';

  return (
    <View
      className={`flex-row items-center gap-2 rounded-button px-3 py-2 ${TINT_CLASS_NAMES[tone]}`}>
      <Glyph icon={addsDose ? TriangleAlert : History} color={tone} size={18} />
      <View className="flex-1">
        {dose ? (
          <ElapsedTime
            sinceMs={dose.occurredAt.epochMs}
            formatElapsed={elapsedMs =>
              formatMessage(
                isUnconfirmedOrder(dose) ? text.ordered : text.last,
                {dose: describeEvent(dose), age: formatDuration(elapsedMs)},
              )
            }
            variant="labelLarge"
            color={tone}
          />
        ) : (
          <Typography variant="labelLarge" color={tone}>
            {text.none}
          </Typography>
        )}
        {addsDose && (
          <Typography variant="bodyMedium" color={tone}>
            {messages.eventForms.drug.addsDose}
          </Typography>
        )}
      </View>
    </View>
  );
}
