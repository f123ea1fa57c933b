import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {messages} from '@locales/messages';
import {DRUGS} from '@modules/catalog/helpers/drugs';
import {INTERVENTIONS} from '@modules/catalog/helpers/interventions';
import {
  createAirwayContent,
  createDiagnosticContent,
  createProcedureContent,
} from '../../helpers/createContent';
import {CatalogPicker} from '../forms/CatalogPicker';
import {getReadingRules} from '../forms/createEventSchema';
import {DoseSheet} from './DoseSheet';
import {InterventionSheet} from './InterventionSheet';
import {ShockSheet} from './ShockSheet';
import {useOpenGuardedSheet} from './useOpenGuardedSheet';
import {useRecordTap, type TapSheetProps} from './useRecordTap';

const {categories} = messages.eventForms;
const text = messages.liveCode.more;

const COMMON_DRUG_IDS = [
  'lidocaine',
  'magnesiumSulfate',
  'atropine',
  'naloxone',
];
const COMMON_DRUGS = DRUGS.filter(({id}) => COMMON_DRUG_IDS.includes(id));
const OTHER_DRUGS = DRUGS.filter(drug => !COMMON_DRUGS.includes(drug)).sort(
  (first, second) => (first.label < second.label ? -1 : 1),
);

export function AirwaySheet(tap: TapSheetProps) {
  const recordTap = useRecordTap(tap);
  return (
    <SheetLayout title={categories.airway}>
      <CatalogPicker
        entries={INTERVENTIONS.airway}
        onPick={({id}) => recordTap(createAirwayContent(id))}
      />
    </SheetLayout>
  );
}

export function DrugListSheet(tap: TapSheetProps) {
  const openSheet = useOpenGuardedSheet();
  const openDoseSheet = ({id}: {id: string}) =>
    openSheet(<DoseSheet {...tap} drugId={id} />);
  return (
    <SheetLayout title={text.drugs} subtitle={text.drugsSubtitle}>
      <CatalogPicker entries={COMMON_DRUGS} onPick={openDoseSheet} />
      <CatalogPicker
        title={text.alphabetical}
        entries={OTHER_DRUGS}
        onPick={openDoseSheet}
      />
    </SheetLayout>
  );
}

/** A diagnostic without a numeric result is logged in one tap. */
export function DiagnosticListSheet(tap: TapSheetProps) {
  const openSheet = useOpenGuardedSheet();
  const recordTap = useRecordTap(tap);

  function selectDiagnostic(catalogId: string) {
    const content = createDiagnosticContent(catalogId);
    if (getReadingRules(catalogId) === null) {
      recordTap(content);
      return;
    }
    openSheet(
      <InterventionSheet
        {...tap}
        title={text.diagnostics}
        initialContent={content}
      />,
    );
  }

  return (
    <SheetLayout title={text.diagnostics}>
      <CatalogPicker
        entries={INTERVENTIONS.diagnostic}
        onPick={({id}) => selectDiagnostic(id)}
      />
    </SheetLayout>
  );
}

type ProcedureListProps = TapSheetProps & {
  category: 'electricalTherapy' | 'roscCare' | 'procedure';
  children?: ReactNode;
};

export function ProcedureListSheet({
  category,
  children,
  ...tap
}: ProcedureListProps) {
  const recordTap = useRecordTap(tap);
  return (
    <SheetLayout title={categories[category]}>
      {children}
      <CatalogPicker
        entries={INTERVENTIONS[category]}
        onPick={({id}) => recordTap(createProcedureContent(id))}
      />
    </SheetLayout>
  );
}

export function ElectricalTherapySheet(tap: TapSheetProps) {
  const openSheet = useOpenGuardedSheet();
  return (
    <ProcedureListSheet {...tap} category="electricalTherapy">
      <ActionButton
        isLarge
        variant="dangerOutline"
        icon={Zap}
        label={messages.codes.labels.cardioversion}
        onPress={() =>
          openSheet(<ShockSheet store={tap.store} isSynchronized />)
        }
      />
    </ProcedureListSheet>
  );
}
