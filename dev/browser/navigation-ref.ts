import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import type { RootStackParamList } from '@tarnway/frontend/navigation/types';
import type { ShowScreen } from '../sample-day/types';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

/** Shows a screen directly above the tabs, so that one Back leaves it. */
export const showScreen: ShowScreen = (name, params) => {
  navigationRef.dispatch(StackActions.popTo('Tabs', name === 'Tabs' ? params : undefined));
  if (name !== 'Tabs') navigationRef.dispatch(StackActions.push(name, params));
};
