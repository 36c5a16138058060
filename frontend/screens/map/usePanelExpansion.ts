import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';
import { BackHandler } from 'react-native';

/** Whether the bottom panel is expanded. It collapses on Android's back button and whenever `panelKey` changes. */
export function usePanelExpansion(panelKey: string): [boolean, (isExpanded: boolean) => void] {
  const navigation = useNavigation();
  const [expandedPanelKey, setExpandedPanelKey] = useState<string | null>(null);
  const isExpanded = expandedPanelKey === panelKey;
  if (expandedPanelKey !== null && !isExpanded) setExpandedPanelKey(null);

  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isExpanded ? 'none' : 'flex' } });
  }, [navigation, isExpanded]);

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setExpandedPanelKey(null);
        return true;
      });
      return () => subscription.remove();
    }, [isExpanded]),
  );

  return [isExpanded, (shouldExpand) => setExpandedPanelKey(shouldExpand ? panelKey : null)];
}
