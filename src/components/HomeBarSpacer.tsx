import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Ends scrolling content that passes under the home bar. A tab bar already covers that area. */
export function HomeBarSpacer() {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;

  return <View style={{ height: isAboveTabBar ? 0 : insets.bottom }} />;
}
