import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {ChoiceGroup} from '@components/ChoiceGroup';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {INTERVENTIONS} from '@modules/catalog/helpers/interventions';
import {createObservationContent} from '../../helpers/createContent';
import {getCauseStatuses} from '../../helpers/reversibleCauses';
import type {CodeLogStore} from '../../observables/createCodeLogStore';

const text = messages.liveCode.causes;

const CAUSES = INTERVENTIONS.reversibleCause;
const STATUS_CHOICES = text.statuses.map(label => ({
  value: label,
  label,
}));

/** The Hs and Ts. Each choice is logged at once, and choosing it again undoes it. */
export function ReversibleCausesSheet({store}: {store: CodeLogStore}) {
  const {closeSheet} = useSheet();
  const statuses = getCauseStatuses(
    useSubjectSelector(store.log$, log => log.events),
  );

  function toggleStatus(catalogId: string, status: string) {
    const current = statuses.get(catalogId);
    if (current?.value === status) {
      store.undoEvent(current.id);
    } else {
      const content = createObservationContent(catalogId, status);
      store.recordEvent({content, source: 'tap'});
    }
  }

  return (
    <SheetLayout
      title={text.title}
      subtitle={formatMessage(text.progress, {
        count: statuses.size,
        total: CAUSES.length,
      })}
      footer={
        <ActionButton
          isLarge
          label={messages.common.done}
          onPress={() => closeSheet()}
        />
      }>
      {CAUSES.map(({id, label}) => (
        <View key={id} className="gap-1">
          <Typography aria-hidden variant="titleMedium">
            {label}
          </Typography>
          <ChoiceGroup
            isLabelHidden
            label={label}
            columnCount={STATUS_CHOICES.length}
            choices={STATUS_CHOICES}
            value={statuses.get(id)?.value ?? null}
            onChange={status => toggleStatus(id, status)}
          />
        </View>
      ))}
    </SheetLayout>
  );
}
