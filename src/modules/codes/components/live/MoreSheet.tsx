import ListChecks from 'lucide-react-native/icons/list-checks';
import Metronome from 'lucide-react-native/icons/metronome';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {ToggleRow} from '@components/ToggleRow';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {
  createDiagnosticContent,
  createObservationContent,
} from '../../helpers/createContent';
import {useMetronome} from '../../hooks/useMetronome';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {EVENT_APPEARANCES, type EventAppearance} from '../EventIcon';
import {BLOOD_PRESSURE_ID} from '../forms/createEventSchema';
import {
  DiagnosticListSheet,
  DrugListSheet,
  ElectricalTherapySheet,
  ProcedureListSheet,
} from './catalogSheets';
import {InterventionSheet} from './InterventionSheet';
import {ProcedureTimerSheet} from './ProcedureTimerSheet';
import {ReversibleCausesSheet} from './ReversibleCausesSheet';
import {useOpenedAtMs} from './useOpenedAtMs';
import {useOpenGuardedSheet} from './useOpenGuardedSheet';
import type {TapSheetProps} from './useRecordTap';

const text = messages.liveCode.more;
const {categories} = messages.eventForms;
const ETCO2 = createDiagnosticContent('etco2');

type MenuItem = EventAppearance & {
  label: string;
  renderSheet: (tap: TapSheetProps) => ReactElement;
};

const MENU_ITEMS: MenuItem[] = [
  {
    ...EVENT_APPEARANCES.drug,
    label: text.drugs,
    renderSheet: tap => <DrugListSheet {...tap} />,
  },
  {
    icon: ListChecks,
    tone: 'warning',
    label: messages.liveCode.causes.title,
    renderSheet: ({store}) => <ReversibleCausesSheet store={store} />,
  },
  {
    icon: Timer,
    tone: 'info',
    label: messages.liveCode.timers.title,
    renderSheet: ({store}) => <ProcedureTimerSheet store={store} />,
  },
  {
    icon: Wind,
    tone: 'info',
    label: ETCO2.label,
    renderSheet: tap => (
      <InterventionSheet
        {...tap}
        title={text.diagnostics}
        initialContent={ETCO2}
      />
    ),
  },
  {
    ...EVENT_APPEARANCES.observation,
    label: text.vitalSigns,
    renderSheet: tap => (
      <InterventionSheet
        {...tap}
        title={text.vitalSigns}
        initialContent={createObservationContent(BLOOD_PRESSURE_ID, '')}
      />
    ),
  },
  {
    ...EVENT_APPEARANCES.diagnostic,
    label: text.diagnostics,
    renderSheet: tap => <DiagnosticListSheet {...tap} />,
  },
  {
    ...EVENT_APPEARANCES.shock,
    label: categories.electricalTherapy,
    renderSheet: tap => <ElectricalTherapySheet {...tap} />,
  },
  {
    ...EVENT_APPEARANCES.procedure,
    label: categories.procedure,
    renderSheet: tap => <ProcedureListSheet {...tap} category="procedure" />,
  },
  {
    ...EVENT_APPEARANCES.rosc,
    label: categories.roscCare,
    renderSheet: tap => <ProcedureListSheet {...tap} category="roscCare" />,
  },
];

export function MoreSheet({store}: {store: CodeLogStore}) {
  const openSheet = useOpenGuardedSheet();
  const tappedAtMs = useOpenedAtMs();
  const {isEnabled$} = useMetronome();
  const isMetronomeEnabled = useSubjectValue(isEnabled$);

  return (
    <SheetLayout title={messages.liveCode.buttons.more}>
      <ToggleRow
        icon={Metronome}
        title={text.metronome}
        detail={text.metronomeDetail}
        value={isMetronomeEnabled}
        onChange={isEnabled => isEnabled$.next(isEnabled)}
      />
      <View className="flex-row flex-wrap gap-2">
        {MENU_ITEMS.map(({label, icon, tone, isFilled, renderSheet}) => (
          <Touchable
            key={label}
            className="min-h-24 grow basis-[30%] items-center gap-1 rounded-card bg-raised px-1 pb-2 pt-5"
            onPress={() => openSheet(renderSheet({store, tappedAtMs}))}>
            <Glyph icon={icon} color={tone} isFilled={isFilled} size={24} />
            <Typography
              variant="labelLarge"
              maxFontSizeMultiplier={1.2}
              className="text-center">
              {label}
            </Typography>
          </Touchable>
        ))}
      </View>
    </SheetLayout>
  );
}
