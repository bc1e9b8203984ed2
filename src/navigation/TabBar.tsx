import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../components/AppText';
import { Icon } from '../components/Icon';
import { PressableScale } from '../components/PressableScale';
import { colors, fontFamilies, spacing, tabColors } from '../theme';
import type { TabParamList } from './routes';

const TABS = {
  Play: { key: 'play', icon: 'car-sport' },
  Handbook: { key: 'handbook', icon: 'book' },
  Mistakes: { key: 'mistakes', icon: 'alert-circle' },
  Progress: { key: 'progress', icon: 'stats-chart' },
} as const;
/** iOS has no trait for `tab`, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The default bar has a fixed height, which clips Vietnamese accents at a large text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function selectTab({ key, name }: BottomTabBarProps['state']['routes'][number]) {
    // The active tab scrolls to its top on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { key, icon } = TABS[route.name as keyof TabParamList];
        const isActive = index === state.index;
        return (
          <PressableScale
            key={route.key}
            role={TAB_ROLE}
            aria-label={t(`common.tab.${key}`)}
            aria-selected={isActive}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon
              name={isActive ? icon : `${icon}-outline`}
              color={isActive ? tabColors[key] : colors.textSecondary}
            />
            <AppText
              variant="caption"
              color={isActive ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={isActive && styles.activeLabel}
            >
              {t(`common.tab.${key}`)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  activeLabel: { fontFamily: fontFamilies.semiBold },
});
