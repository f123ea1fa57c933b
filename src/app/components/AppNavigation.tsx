import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {first, map, switchMap} from 'rxjs';
import {useSheet} from '@components/sheet/useSheet';
import {useThemeName} from '@hooks/useColors';
import {useServices} from '@hooks/useServices';
import {createLiveCodeState} from '@navigation/createLiveCodeState';
import {RootNavigator} from '@navigation/RootNavigator';
import type {StackParamList} from '@screens/routes';
import type {AlertTarget} from '@services/AlertScheduler';
import {NAVIGATION_THEMES} from '@styles/themes';
import type {Stores} from '../createStores';
import {Banners} from './Banners';

const CODE_SCREEN_NAMES = ['LiveCode', 'PulseCheck'];

/** The navigators, opened on the active code if there is one, and the routing of alerts. */
export function AppNavigation({stores}: {stores: Stores}) {
  const {codeStore, bedStore} = stores;
  const {alertScheduler} = useServices();
  const {isSheetOpen$} = useSheet();
  const navigation = useNavigationContainerRef<StackParamList>();
  const [routeName, setRouteName] = useState<string>();
  const [initialState] = useState(() => {
    const activeCode = codeStore.activeCode$.value;
    return activeCode ? createLiveCodeState(activeCode.id) : undefined;
  });
  const isReady = routeName !== undefined;

  const openTarget = useCallback(
    (target: AlertTarget) => {
      const activeCode = codeStore.activeCode$.value;
      const isOnCodeScreen = CODE_SCREEN_NAMES.includes(
        navigation.getCurrentRoute()?.name ?? '',
      );
      if (target.screen === 'criticalCare') {
        bedStore.selectBed(target.bedId);
        navigation.navigate(
          'Tabs',
          {screen: 'CriticalCare', params: {tab: target.tab}},
          {pop: true},
        );
      } else if (activeCode && !isOnCodeScreen) {
        navigation.navigate('LiveCode', {codeId: activeCode.id}, {pop: true});
      }
    },
    [bedStore, codeStore, navigation],
  );

  useEffect(() => {
    if (!isReady) {
      return;
    }
    // An open sheet belongs to the screen and bed beneath it, so routing waits until it closes.
    const subscription = alertScheduler.openedTargets$
      .pipe(
        switchMap(target =>
          isSheetOpen$.pipe(
            first(isOpen => !isOpen),
            map(() => target),
          ),
        ),
      )
      .subscribe(openTarget);
    return () => subscription.unsubscribe();
  }, [alertScheduler, isReady, isSheetOpen$, openTarget]);

  const updateRouteName = () =>
    setRouteName(navigation.getCurrentRoute()?.name);

  return (
    <Banners
      stores={stores}
      isOnCodeScreen={CODE_SCREEN_NAMES.includes(routeName ?? '')}
      onOpenTarget={openTarget}>
      <NavigationContainer
        ref={navigation}
        theme={NAVIGATION_THEMES[useThemeName()]}
        initialState={initialState}
        onReady={updateRouteName}
        onStateChange={updateRouteName}>
        <RootNavigator />
      </NavigationContainer>
    </Banners>
  );
}
