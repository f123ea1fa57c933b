import {useState} from 'react';
import {ActionButton} from '@components/ActionButton';
import {ChoiceGroup} from '@components/ChoiceGroup';
import {ChoiceField} from '@components/form/ChoiceField';
import {NumberField} from '@components/form/NumberField';
import {formatNumberInput} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {DRUGS, getDrug} from '@modules/catalog/helpers/drugs';
import {doseUnitSchema, routeSchema, type Route} from '@modules/catalog/types';
import {convertAmount} from '../../helpers/amounts';
import {CatalogPicker} from './CatalogPicker';
import {DoseSecondLook} from './DoseSecondLook';
import {getFormValues} from './eventFormValues';
import type {EventForm} from './useEventForm';

const text = messages.eventForms.drug;

const COMMON_ROUTES: readonly Route[] = ['IV', 'IO', 'ET'];
const METHOD_CHOICES = [
  {value: false, label: text.bolus},
  {value: true, label: text.infusion},
];

function createChoices<Value extends string>(values: readonly Value[]) {
  return values.map(value => ({value, label: value}));
}

/** A dose belongs to one drug given one way, so it never carries over to another. */
function selectDrug(form: EventForm, catalogId: string, isInfusion: boolean) {
  const initial = getFormValues(form.initial);
  if (catalogId === initial.catalogId && isInfusion === initial.isInfusion) {
    const {amount, unit} = initial;
    form.updateValues({catalogId, isInfusion, amount, unit});
    return;
  }
  const dose = isInfusion ? null : form.getDefaultDose?.(catalogId) ?? null;
  const {unit} = getDrug(catalogId);
  form.updateValues({
    catalogId,
    isInfusion,
    amount: formatNumberInput(dose),
    unit,
  });
}

function RouteChoices({form}: {form: EventForm}) {
  const {route} = form.values;
  const [isExpanded, setIsExpanded] = useState(
    route !== null && !COMMON_ROUTES.includes(route),
  );
  const moreChoice = {value: 'more', label: text.moreRoutes} as const;
  return (
    <ChoiceGroup<Route | 'more'>
      label={text.route}
      choices={
        isExpanded
          ? createChoices(routeSchema.options)
          : [...createChoices(COMMON_ROUTES), moreChoice]
      }
      value={route}
      onChange={value =>
        value === 'more'
          ? setIsExpanded(true)
          : form.updateValues({route: value === route ? null : value})
      }
    />
  );
}

export function DrugFields({
  form,
  isCorrection,
}: {
  form: EventForm;
  isCorrection: boolean;
}) {
  const {control, values} = form;
  const [isPickingDrug, setIsPickingDrug] = useState(false);
  const drug = getDrug(values.catalogId);
  const salts = DRUGS.filter(
    ({mergeGroup}) => mergeGroup && mergeGroup === drug.mergeGroup,
  );
  const units = doseUnitSchema.options.filter(
    unit =>
      unit === 'mL' ||
      unit === values.unit ||
      convertAmount({value: 1, unit}, drug.unit) !== null,
  );

  function changeDrug(catalogId: string, isInfusion: boolean) {
    setIsPickingDrug(false);
    if (catalogId !== drug.id || isInfusion !== values.isInfusion) {
      selectDrug(form, catalogId, isInfusion);
    }
  }

  if (isPickingDrug) {
    return (
      <CatalogPicker
        title={text.name}
        entries={DRUGS}
        onPick={({id}) => changeDrug(id, values.isInfusion)}
      />
    );
  }
  return (
    <>
      {!isCorrection && <DoseSecondLook form={form} />}
      {salts.length > 1 && (
        <ChoiceGroup
          label={text.salt}
          isLabelHidden
          columnCount={2}
          choices={salts.map(({id, label}) => ({value: id, label}))}
          value={drug.id}
          onChange={drugId => changeDrug(drugId, values.isInfusion)}
        />
      )}
      {/* An infusion has a rate, which the dose units cannot express. */}
      {(!values.isInfusion || values.amount !== '') && (
        <>
          <NumberField
            control={control}
            name="amount"
            label={text.dose}
            placeholder={text.noDose}
            unit={values.unit}
          />
          <ChoiceField
            control={control}
            name="unit"
            label={text.unit}
            isLabelHidden
            choices={createChoices(units)}
          />
        </>
      )}
      <RouteChoices form={form} />
      <ChoiceGroup
        label={text.method}
        choices={METHOD_CHOICES}
        value={values.isInfusion}
        onChange={isInfusion => changeDrug(drug.id, isInfusion)}
      />
      {isCorrection && (
        <ActionButton
          variant="text"
          label={text.change}
          onPress={() => setIsPickingDrug(true)}
        />
      )}
    </>
  );
}
