import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Glyph} from '@components/Glyph';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {parseDecimal} from '@helpers/parseDecimal';
import {messages} from '@locales/messages';
import {getDoseKey} from './eventFormValues';
import type {EventForm} from './useEventForm';

/** Its button is not the form's main button, so a double tap cannot confirm an implausible dose. */
export function DoseSecondLook({form}: {form: EventForm}) {
  const {doseWarning, values, updateValues} = form;
  const dose = parseDecimal(values.amount);
  if (doseWarning === undefined || 'error' in dose) {
    return null;
  }
  return (
    <View className="gap-2 rounded-card bg-dangerTint p-3">
      <View accessible role="alert" className="flex-row items-center gap-2">
        <Glyph icon={TriangleAlert} color="danger" />
        <Typography variant="labelLarge" color="danger" className="flex-1">
          {doseWarning}
        </Typography>
      </View>
      <ActionButton
        variant="dangerOutline"
        label={formatMessage(messages.eventForms.drug.confirmDose, {
          dose: formatQuantity(dose.value, values.unit),
        })}
        onPress={() =>
          updateValues({
            confirmedDoseKey: getDoseKey({...values, dose: dose.value}),
          })
        }
      />
    </View>
  );
}
