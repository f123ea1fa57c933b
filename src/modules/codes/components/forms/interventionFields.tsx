import {View} from 'react-native';
import {ChoiceGroup} from '@components/ChoiceGroup';
import {NumberField} from '@components/form/NumberField';
import {TextField} from '@components/form/TextField';
import {formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {
  getIntervention,
  INTERVENTIONS,
} from '@modules/catalog/helpers/interventions';
import {BLOOD_PRESSURE_ID, getReadingRules} from './createEventSchema';
import type {EventFormValues} from './eventFormValues';
import type {EventForm} from './useEventForm';

const text = messages.eventForms;

type Category = keyof typeof text.categories;
type Props = {form: EventForm};

const CATEGORIES = Object.keys(text.categories) as Category[];
const SITES_BY_ACCESS_ID: Readonly<Record<string, string[]>> =
  text.access.sites;
/** The prefilled volume is that of a bag of crystalloid, so these never inherit it. */
const BLOOD_PRODUCT_IDS = ['albumin', 'redCells', 'plasma', 'platelets'];
const VOLUME_CHOICES = [250, 500, 1000].map(volumeMl => ({
  value: String(volumeMl),
  label: formatQuantity(volumeMl, 'mL'),
}));

/** Switches between the entries of the form's catalog category, and applies `getResetValues` of the new entry. */
export function EntryChoices({
  form,
  getResetValues,
}: Props & {getResetValues?: (catalogId: string) => Partial<EventFormValues>}) {
  const {catalogId} = form.values;
  const category = CATEGORIES.find(name =>
    INTERVENTIONS[name].some(({id}) => id === catalogId),
  );
  if (!category) {
    return null;
  }
  return (
    <ChoiceGroup
      label={text.categories[category]}
      isLabelHidden
      columnCount={category === 'vitalSign' ? 2 : undefined}
      choices={INTERVENTIONS[category].map(({id, label}) => ({
        value: id,
        label,
      }))}
      value={catalogId}
      onChange={id =>
        id !== catalogId &&
        form.updateValues({...getResetValues?.(id), catalogId: id})
      }
    />
  );
}

export function AccessFields({form}: Props) {
  const {control, values, updateValues} = form;
  const sites = SITES_BY_ACCESS_ID[values.catalogId] ?? [];
  return (
    <>
      <EntryChoices
        form={form}
        getResetValues={() => (sites.includes(values.text) ? {text: ''} : {})}
      />
      <TextField
        control={control}
        name="text"
        label={text.access.site}
        autoCapitalize="none"
      />
      <ChoiceGroup
        label={text.access.commonSites}
        isLabelHidden
        columnCount={2}
        choices={sites.map(site => ({value: site, label: site}))}
        value={values.text}
        onChange={site =>
          updateValues({text: site === values.text ? '' : site})
        }
      />
    </>
  );
}

export function FluidFields({
  form,
  isCorrection,
}: Props & {isCorrection: boolean}) {
  const isVolumePrefilled = !isCorrection && !form.isAmountChosen;

  return (
    <>
      <NumberField
        control={form.control}
        name="amount"
        label={text.fluid.volume}
        placeholder={text.drug.noDose}
        unit="mL"
      />
      <ChoiceGroup
        label={text.fluid.commonVolumes}
        isLabelHidden
        columnCount={VOLUME_CHOICES.length}
        choices={VOLUME_CHOICES}
        value={form.values.amount}
        onChange={amount => form.updateValues({amount})}
      />
      <View className="h-px bg-border" />
      <EntryChoices
        form={form}
        getResetValues={id =>
          isVolumePrefilled && BLOOD_PRODUCT_IDS.includes(id)
            ? {amount: ''}
            : {}
        }
      />
    </>
  );
}

/** A diagnostic or a vital sign. A reading never carries over to another entry. */
export function ReadingFields({form}: Props) {
  const {control, initial, values} = form;
  const rules = getReadingRules(values.catalogId);
  const isBloodPressure = values.catalogId === BLOOD_PRESSURE_ID;
  const label =
    initial.type === 'diagnostic'
      ? text.result
      : getIntervention(values.catalogId).label;
  return (
    <>
      <EntryChoices
        form={form}
        getResetValues={() => ({amount: '', diastolic: ''})}
      />
      {rules && (
        <View className="flex-row gap-2">
          <NumberField
            className="flex-1"
            control={control}
            name="amount"
            label={isBloodPressure ? text.systolic : label}
            unit={rules.unit}
          />
          {isBloodPressure && (
            <NumberField
              className="flex-1"
              control={control}
              name="diastolic"
              label={text.diastolic}
              unit={rules.unit}
            />
          )}
        </View>
      )}
    </>
  );
}
