import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {ChoiceGroup} from '@components/ChoiceGroup';
import {NumberField} from '@components/form/NumberField';
import {GlyphButton} from '@components/GlyphButton';
import {MaxFontScaleContext, Typography} from '@components/Typography';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {ENERGY_RULES} from './createEventSchema';
import type {EventForm} from './useEventForm';

const text = messages.eventForms.shock;

const MIN_STEPPER_J = 120;
const STEP_J = 10;
/** The largest text scale at which the stepper and the presets each fit one row. */
const MAX_FIGURE_SCALE = 1.3;
const PRESET_CHOICES = ['120', '150', '200', '300', '360'].map(value => ({
  value,
  label: value,
}));

function isStepperEnergy(energyJ: number): boolean {
  return (
    energyJ >= MIN_STEPPER_J &&
    energyJ <= ENERGY_RULES.max &&
    energyJ % STEP_J === 0
  );
}

/** A 120–360 J stepper with presets. "Other energy" replaces the stepper with a 1–360 J field. */
export function EnergyPicker({form}: {form: EventForm}) {
  const {control, values, updateValues} = form;
  const energyJ = Number(values.amount);
  const [isTypingRequested, setIsTypingRequested] = useState(false);
  const [isTyping, setIsTyping] = useState(!isStepperEnergy(energyJ));

  const renderStepButton = (stepJ: number) => (
    <GlyphButton
      icon={stepJ > 0 ? Plus : Minus}
      label={stepJ > 0 ? text.increase : text.decrease}
      disabled={!isStepperEnergy(energyJ + stepJ)}
      onPress={() => updateValues({amount: String(energyJ + stepJ)})}
      className="min-h-14 min-w-14 bg-raised"
    />
  );

  return (
    <View className="gap-3">
      {isTyping ? (
        <NumberField
          control={control}
          name="amount"
          label={text.energy}
          placeholder={text.noEnergy}
          unit={ENERGY_RULES.unit}
          inputMode="numeric"
          autoFocus={isTypingRequested}
        />
      ) : (
        <View className="flex-row items-center justify-between">
          {renderStepButton(-STEP_J)}
          <Typography
            variant="displayMedium"
            isTabular
            aria-live="polite"
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
            {formatQuantity(energyJ, ENERGY_RULES.unit)}
          </Typography>
          {renderStepButton(STEP_J)}
        </View>
      )}
      <MaxFontScaleContext value={MAX_FIGURE_SCALE}>
        <ChoiceGroup
          label={text.energy}
          isLabelHidden
          columnCount={PRESET_CHOICES.length}
          choices={PRESET_CHOICES}
          value={values.amount}
          onChange={amount => {
            updateValues({amount});
            setIsTyping(false);
          }}
        />
      </MaxFontScaleContext>
      {!isTyping && (
        <ActionButton
          variant="text"
          className="-my-2"
          label={text.otherEnergy}
          onPress={() => {
            setIsTypingRequested(true);
            setIsTyping(true);
          }}
        />
      )}
    </View>
  );
}
