import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns the heights below a screen's content. Inside tabs `safeAreaInset` is 0, because the tab bar
 * covers the safe area; outside tabs `tabBarHeight` is 0.
 */
export function useBottomInsets() {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);

  return tabBarHeight === undefined
    ? { safeAreaInset: bottom, tabBarHeight: 0 }
    : { safeAreaInset: 0, tabBarHeight };
}
