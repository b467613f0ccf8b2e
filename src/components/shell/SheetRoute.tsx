import { Redirect, router, useNavigation } from 'expo-router';
import {
  CommonActions,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { useEffect, type ReactNode } from 'react';

import { tabOrOnboarding } from '@/components/ui/navigation';
import { closeSheets, closeTopSheet, useOpenSheets } from '@/components/ui/sheets/openSheets';
import { TopSheet } from '@/components/ui/sheets/TopSheet';

/** Android's back button, and the browser's. */
const BACK_ACTIONS = ['GO_BACK', 'RESET'];

const hasSheet = (): boolean => useOpenSheets.getState().sheets.length > 0;

/** Opens the sheet route whenever a first sheet is mounted. */
export function SheetOpener(): null {
  useEffect(() => {
    const open = (): void => void (hasSheet() && router.navigate('/sheet'));
    open();
    return useOpenSheets.subscribe((_, before) => before.sheets.length === 0 && open());
  }, []);
  return null;
}

/** One route shows every sheet in turn, so the system never has two to present. */
export function SheetRoute(): ReactNode {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { key } = useRoute();

  useEffect(() => {
    // A reminder can open a screen above this one, so it is not always the last.
    const leaveIfEmpty = (): void => {
      const state = navigation.getState();
      const routes = state.routes.filter((route) => route.key !== key);
      if (hasSheet() || routes.length === 0 || routes.length === state.routes.length) return;
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: routes.length - 1 }));
    };
    leaveIfEmpty();
    const stops = [
      useOpenSheets.subscribe(leaveIfEmpty),
      navigation.addListener('blur', closeSheets),
      navigation.addListener('beforeRemove', ({ data }) => {
        if (BACK_ACTIONS.includes(data.action.type)) closeTopSheet();
        closeSheets();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [key, navigation]);

  // The page was reloaded with a sheet open.
  if (navigation.getState().routes[0]?.key === key) return <Redirect href={tabOrOnboarding('/')} />;
  return <TopSheet />;
}
