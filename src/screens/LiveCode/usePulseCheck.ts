import {useCallback, useEffect} from 'react';
import {distinct, filter, map} from 'rxjs';
import {useSheet} from '@components/sheet/useSheet';
import {createPulseCheckContent} from '@modules/codes/helpers/createContent';
import {getPulseCheckMentionId} from '@modules/codes/helpers/getPulseCheckMentionId';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {StackScreenProps} from '../routes';

/**
 * Opens Pulse Check once for each call for one, from any source, unless a sheet
 * or another screen is in use. Returns the handler of the Pulse Check button.
 */
export function usePulseCheck(
  store: CodeLogStore,
  navigation: StackScreenProps<'LiveCode'>['navigation'],
) {
  const {isSheetOpen$} = useSheet();

  const openScreen = useCallback(
    () => navigation.navigate('PulseCheck', {codeId: store.codeId}),
    [navigation, store],
  );

  useEffect(() => {
    const initialId = getPulseCheckMentionId(store.log$.value.state);
    const subscription = store.log$
      .pipe(
        map(log => getPulseCheckMentionId(log.state)),
        distinct(),
        filter(mentionId => mentionId !== null && mentionId !== initialId),
        filter(() => navigation.isFocused() && !isSheetOpen$.value),
      )
      .subscribe(openScreen);
    return () => subscription.unsubscribe();
  }, [isSheetOpen$, navigation, openScreen, store]);

  return useCallback(() => {
    if (store.log$.value.state.isPulseCheckPending) {
      openScreen();
    } else {
      store.recordEvent({content: createPulseCheckContent(), source: 'tap'});
    }
  }, [openScreen, store]);
}
