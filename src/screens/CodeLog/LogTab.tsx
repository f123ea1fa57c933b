import {useCallback} from 'react';
import {View} from 'react-native';
import {Panel} from '@components/Panel';
import {GuardedSheet} from '@components/sheet/GuardedSheet';
import {useSheet} from '@components/sheet/useSheet';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {isVoided} from '@modules/codes/helpers/eventPredicates';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {EditEventSheet} from './edit/EditEventSheet';
import {VoidedEventSheet} from './edit/VoidedEventSheet';
import {EventList} from './list/EventList';
import {ReviewNotice} from './review/ReviewNotice';
import {ReviewSheet} from './review/ReviewSheet';

export function LogTab({store}: {store: CodeLogStore}) {
  const log = useSubjectValue(store.log$);
  const {openSheet, closeSheet} = useSheet();

  const openEvent = useCallback(
    (eventId: string) => {
      const event = store.log$.value.events.find(({id}) => id === eventId);
      if (!event) {
        return;
      }
      openSheet(
        <GuardedSheet>
          {isVoided(event) ? (
            <VoidedEventSheet store={store} event={event} />
          ) : (
            <EditEventSheet store={store} event={event} onDone={closeSheet} />
          )}
        </GuardedSheet>,
      );
    },
    [closeSheet, openSheet, store],
  );

  return (
    <View className="flex-1 gap-2 px-4">
      <ReviewNotice
        log={log}
        onPress={() => openSheet(<ReviewSheet store={store} />)}
      />
      <Panel className="flex-1">
        <EventList log={log} onPressEvent={openEvent} />
      </Panel>
    </View>
  );
}
