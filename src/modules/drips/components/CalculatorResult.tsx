import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import {useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Notice} from '@components/Notice';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import type {InfusionValues} from '../helpers/infusionForm';
import {getBlankValues} from '../helpers/infusionValues';
import {useInfusionResult} from '../hooks/useInfusionResult';
import {DripBagSheet} from './DripBagSheet';
import {InfusionResult} from './InfusionResult';

const text = messages.drips.calculator;

export function CalculatorResult({bed}: {bed: Bed}) {
  const {getValues, reset} = useFormContext<InfusionValues>();
  const {openSheet} = useSheet();
  const result = useInfusionResult();
  const weightKg = result?.basis.weightKg ?? bed.weightKg;

  return (
    <>
      {result ? (
        <InfusionResult {...result} />
      ) : (
        <View className="min-h-20 justify-center rounded-button bg-raised px-4 py-2">
          <Typography color="muted">
            {text.prompts[getValues('entryMode')]}
          </Typography>
        </View>
      )}
      {bed.weightKg !== null && weightKg !== bed.weightKg && (
        <Notice
          tone="warning"
          icon={Weight}
          title={formatMessage(text.otherWeight, {
            bed: bed.label,
            weight: formatQuantity(bed.weightKg, 'kg'),
          })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          label={text.clear}
          onPress={() => reset(getBlankValues(bed))}
          className="grow"
        />
        <ActionButton
          icon={Plus}
          label={text.addAsBag}
          disabled={result === null}
          onPress={() =>
            openSheet(<DripBagSheet bed={bed} initialValues={getValues()} />)
          }
          className="grow"
        />
      </View>
    </>
  );
}
