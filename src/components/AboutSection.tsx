import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { displayName, version } from '../../app.json';
import { IconTile, LogoMark, RowGroup, spacing, ThemedText, useWindowClass } from '../design';
import { useTranslate } from '../state';

const TOPICS = [
  { key: 'offline', icon: 'offline' },
  { key: 'privacy', icon: 'privacy' },
  { key: 'audience', icon: 'playful' },
] as const;

export function AboutSection(): ReactNode {
  const { isNarrow } = useWindowClass();
  const translate = useTranslate();
  return (
    <>
      <ThemedText role="heading" style={styles.heading} variant="section">
        {translate('settings.about')}
      </ThemedText>
      <RowGroup>
        {TOPICS.map(({ key, icon }) => (
          <View accessible key={key} style={[styles.topic, !isNarrow && styles.topicInline]}>
            <IconTile color="accent" icon={icon} />
            <View style={!isNarrow && styles.topicTexts}>
              <ThemedText variant="bodyStrong">{translate(`settings.${key}Title`)}</ThemedText>
              <ThemedText color="textMuted" variant="detail">
                {translate(`settings.${key}Text`)}
              </ThemedText>
            </View>
          </View>
        ))}
      </RowGroup>
      <View style={styles.version}>
        <LogoMark size={24} />
        <ThemedText color="textMuted" variant="caption">{`${displayName} ${version}`}</ThemedText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
  topic: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  topicInline: { flexDirection: 'row' },
  topicTexts: { flex: 1 },
  version: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    marginTop: spacing.md,
  },
});
