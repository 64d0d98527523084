import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import {
  maxWidth,
  spacing,
  StrokeIcon,
  ThemedText,
  TouchTarget,
  useHorizontalInset,
  useTheme,
  useWindowClass,
} from '../design';
import { useTranslate } from '../state';
import type { TabParams } from '../types';

const TABS = {
  FindTab: { icon: 'search', labelKey: 'tabs.find' },
  FavoritesTab: { icon: 'favorite', labelKey: 'tabs.favorites' },
  RecentTab: { icon: 'history', labelKey: 'tabs.recent' },
} as const satisfies Record<keyof TabParams, unknown>;

/** Three labels must share one line. iOS shows its large content viewer on a long press instead. */
const MAX_LABEL_FONT_SCALE = 1.3;

/** Grows with its labels, which the default tab bar's fixed height would clip. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const { isWide, isShort } = useWindowClass();
  const paddingHorizontal = useHorizontalInset();
  const translate = useTranslate();

  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingBottom: insets.bottom,
          paddingHorizontal,
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { icon, labelKey } = TABS[route.name as keyof TabParams];
          const label = translate(labelKey);
          const isSelected = index === state.index;
          const color = isSelected ? 'accent' : 'textMuted';

          // On the active tab, `tabPress` pops its stack and scrolls its list to the top.
          function handlePress(): void {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isSelected) navigation.navigate(route.name);
          }

          return (
            <TouchTarget
              accessibilityLargeContentTitle={label}
              accessibilityShowsLargeContentViewer
              aria-selected={isSelected}
              key={route.key}
              label={label}
              onPress={handlePress}
              // iOS has no trait for the `tab` role, so VoiceOver would not call it a control.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              style={[styles.tab, isWide && isShort && styles.tabInline]}
            >
              <StrokeIcon color={color} name={icon} size={23} />
              <ThemedText
                color={color}
                isCentered
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                variant="badge"
              >
                {label}
              </ThemedText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', borderTopWidth: 1 },
  tab: { alignItems: 'center', flex: 1, gap: 3, paddingVertical: 6 },
  tabInline: { flexDirection: 'row', gap: spacing.sm },
  tabs: { flexDirection: 'row', maxWidth: maxWidth.column, width: '100%' },
});
