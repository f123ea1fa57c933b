import {ListRow} from '@components/ListRow';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {ScrollContent} from '@components/ScrollContent';
import {Section} from '@components/Section';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {DRUGS} from '@modules/catalog/helpers/drugs';
import type {Drug} from '@modules/catalog/types';
import {DefaultDoseSheet} from '@modules/settings/components/DefaultDoseSheet';
import {describeDefaultDoses} from '@modules/settings/helpers/describeDefaultDoses';
import {getDefaultDoses} from '@modules/settings/helpers/getDefaultDoses';
import {useSettings} from '@modules/settings/hooks/useSettings';
import type {StackScreenProps} from '../routes';

const text = messages.settings.defaultDoses;

export function DefaultDosesScreen({
  navigation,
}: StackScreenProps<'DefaultDoses'>) {
  const settings = useSettings();
  const {openSheet} = useSheet();
  const hasDefault = (drug: Drug) => getDefaultDoses(settings, drug).length > 0;
  const otherDrugs = DRUGS.filter(drug => !hasDefault(drug)).sort(
    (left, right) => left.label.localeCompare(right.label),
  );

  function renderRow(drug: Drug) {
    return (
      <ListRow
        key={drug.id}
        title={drug.label}
        detail={
          hasDefault(drug)
            ? describeDefaultDoses(getDefaultDoses(settings, drug), drug.unit)
            : undefined
        }
        onPress={() => openSheet(<DefaultDoseSheet drug={drug} />)}
      />
    );
  }

  return (
    <ScreenFrame>
      <ScreenHeader title={text.title} onBack={navigation.goBack} />
      <ScrollContent>
        <Typography variant="bodyMedium" color="muted">
          {text.explanation}
        </Typography>
        <Section>{DRUGS.filter(hasDefault).map(renderRow)}</Section>
        <Section title={text.otherDrugs}>{otherDrugs.map(renderRow)}</Section>
      </ScrollContent>
    </ScreenFrame>
  );
}
