import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';
import {createNamedProcedureContent} from '../../helpers/createContent';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {CatalogPicker} from '../forms/CatalogPicker';
import {useEventForm} from '../forms/useEventForm';
import {EventFormSheet} from './EventFormSheet';

const text = messages.liveCode.timers;

const COMMON_TIMERS = text.commonNames.map(label => ({label}));

export function ProcedureTimerSheet({store}: {store: CodeLogStore}) {
  const {closeSheet} = useSheet();
  const form = useEventForm(createNamedProcedureContent(''));

  function startTimer({label}: {label: string}) {
    store.startProcedureTimer(label);
    closeSheet();
  }

  return (
    <EventFormSheet
      title={text.title}
      form={form}
      submitLabel={text.start}
      onSubmit={startTimer}>
      <CatalogPicker entries={COMMON_TIMERS} onPick={startTimer} />
    </EventFormSheet>
  );
}
