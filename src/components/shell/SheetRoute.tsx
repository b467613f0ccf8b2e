import { Redirect, router, useLocalSearchParams, useNavigation, usePathname } from 'expo-router';
import {
  CommonActions,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { tabOrOnboarding } from '@/components/ui/navigation';
import {
  closeSheets,
  closeTopSheet,
  hasSheet,
  useOpenSheets,
} from '@/components/ui/sheets/openSheets';
import { TopSheet } from '@/components/ui/sheets/TopSheet';

/** Anyone can write a URL, so the screen that it names must be one of ours. */
const IN_APP_PATH = /^(\/[\w-]+)+$/;

/** Opens the sheet route whenever a first sheet is mounted. */
export function SheetOpener(): null {
  const over = usePathname();
  const open = useEffectEvent(() => {
    if (hasSheet()) router.navigate({ pathname: '/sheet', params: { over } });
  });
  useEffect(() => {
    open();
    return useOpenSheets.subscribe((_, before) => before.sheets.length === 0 && open());
  }, []);
  return null;
}

/** The route leaves with its last sheet, and its sheets close when it is left in any other way. */
function tieToSheets(navigation: NavigationProp<ParamListBase>, key: string): () => void {
  const isInStack = (): boolean => navigation.getState().routes.some((route) => route.key === key);
  let hasEmptied = false;
  const leaveIfEmpty = (): void => {
    if (hasSheet()) return;
    hasEmptied = true;
    // A reminder can open a screen above this one, so it is not always the last.
    const state = navigation.getState();
    const routes = state.routes.filter((route) => route.key !== key);
    if (isInStack() && routes.length > 0)
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
  };
  const close = (isByBack: boolean): void => {
    if (isByBack) closeTopSheet();
    closeSheets();
  };

  leaveIfEmpty();
  const stops = [
    useOpenSheets.subscribe(leaveIfEmpty),
    navigation.addListener('blur', closeSheets),
    navigation.addListener('beforeRemove', ({ data }) => close(data.action.type === 'GO_BACK')),
  ];
  return () => {
    stops.forEach((stop) => stop());
    // A browser's Back removes the route with no event.
    if (!hasEmptied && !isInStack()) close(true);
  };
}

/** One route shows every sheet in turn, so the system never has two to present. */
export function SheetRoute(): ReactNode {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { key } = useRoute();
  const { over } = useLocalSearchParams<{ over?: string }>();
  useEffect(() => tieToSheets(navigation, key), [key, navigation]);

  const wasReloaded = navigation.getState().routes[0]?.key === key;
  if (!wasReloaded) return <TopSheet />;
  return <Redirect href={tabOrOnboarding(over && IN_APP_PATH.test(over) ? over : '/')} />;
}
