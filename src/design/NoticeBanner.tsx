import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './icons';
import { StrokeIcon } from './StrokeIcon';
import { ThemedText } from './ThemedText';
import { getTint, radius, spacing, type ColorName } from './tokens';
import { useTheme } from './useTheme';

interface NoticeBannerProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

export function NoticeBanner({ icon, color, text }: NoticeBannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: getTint(colors[color]) }]}>
      <StrokeIcon color={color} name={icon} size={16} />
      <ThemedText color={color} variant="caption">
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
