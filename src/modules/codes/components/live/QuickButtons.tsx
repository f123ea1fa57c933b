import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {messages} from '@locales/messages';
import {EPINEPHRINE_ID} from '@modules/catalog/helpers/drugs';
import {
  createAccessContent,
  createFluidContent,
} from '../../helpers/createContent';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {EVENT_APPEARANCES} from '../EventIcon';
import {AirwaySheet} from './catalogSheets';
import {DoseSheet} from './DoseSheet';
import {InterventionSheet} from './InterventionSheet';
import {MoreSheet} from './MoreSheet';
import {MainButton, QuickButton} from './QuickButton';
import {RoscButton} from './RoscButton';
import {ShockSheet} from './ShockSheet';
import {useOpenGuardedSheet} from './useOpenGuardedSheet';

const text = messages.liveCode.buttons;
const {categories} = messages.eventForms;

const INITIAL_FLUID = createFluidContent('normalSaline', 1000);
const INITIAL_ACCESS = createAccessContent('iv');

type Props = {
  store: CodeLogStore;
  onCheckPulse: () => void;
  onAddNote: () => void;
};

/** Four rows, as siblings for a parent with a gap. No event re-renders them, except the ROSC button. */
export const QuickButtons = memo(function QuickButtonsView({
  store,
  onCheckPulse,
  onAddNote,
}: Props) {
  const openSheet = useOpenGuardedSheet();
  const createOpener = (sheet: ReactElement) => () => openSheet(sheet);
  const getDrugProps = (drugId: string) => ({
    ...EVENT_APPEARANCES.drug,
    onPress: createOpener(<DoseSheet store={store} drugId={drugId} />),
    onLongPress: () => store.recordDefaultDose(drugId),
  });

  return (
    <>
      <View className="flex-row gap-2">
        <QuickButton label={text.amiodarone} {...getDrugProps('amiodarone')} />
        <QuickButton
          label={text.calcium}
          {...getDrugProps('calciumChloride')}
        />
        <QuickButton
          label={text.bicarbonate}
          {...getDrugProps('sodiumBicarbonate')}
        />
        <QuickButton
          label={categories.fluid}
          {...EVENT_APPEARANCES.fluid}
          onPress={createOpener(
            <InterventionSheet
              store={store}
              title={categories.fluid}
              initialContent={INITIAL_FLUID}
            />,
          )}
        />
      </View>
      <View className="flex-row gap-2">
        <QuickButton
          label={categories.airway}
          {...EVENT_APPEARANCES.airway}
          onPress={createOpener(<AirwaySheet store={store} />)}
        />
        <QuickButton
          label={categories.access}
          {...EVENT_APPEARANCES.access}
          onPress={createOpener(
            <InterventionSheet
              store={store}
              title={categories.access}
              initialContent={INITIAL_ACCESS}
            />,
          )}
        />
        <QuickButton
          label={text.note}
          {...EVENT_APPEARANCES.note}
          onPress={onAddNote}
        />
        <QuickButton
          label={text.more}
          icon={Ellipsis}
          tone="muted"
          onPress={createOpener(<MoreSheet store={store} />)}
        />
      </View>
      <View className="flex-row gap-2">
        <MainButton
          label={text.epinephrine}
          variant="primary"
          {...getDrugProps(EPINEPHRINE_ID)}
        />
        <MainButton
          label={text.shock}
          variant="danger"
          {...EVENT_APPEARANCES.shock}
          onPress={createOpener(<ShockSheet store={store} />)}
        />
      </View>
      <View className="flex-row gap-2">
        <MainButton
          label={text.pulseCheck}
          variant="inverse"
          {...EVENT_APPEARANCES.rhythm}
          onPress={onCheckPulse}
        />
        <RoscButton store={store} />
      </View>
    </>
  );
});
