import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, LocaleScope, radius, spacing, ThemedText, useTheme } from '../design';
import { getBaseLanguage } from '../i18n';
import { useAppStore, useTranslate } from '../state';
import type { Favorite } from '../storage';
import { CopyButton } from './CopyButton';
import { ReplyBubble } from './ReplyBubble';
import { SwipeToRemove } from './SwipeToRemove';
import { useDayLabel } from './useDayLabel';

interface FavoriteRowProps {
  favorite: Favorite;
  /** The one-based index within the list. */
  replyNumber: number;
}

function FavoriteHeader({ favorite }: { favorite: Favorite }): ReactNode {
  const { colors } = useTheme();
  const translate = useTranslate();
  const interfaceLocaleCode = useAppStore(state => state.locale.code);
  const title = favorite.situationTitleSnapshot;
  return (
    <LocaleScope localeCode={favorite.locale} style={styles.header}>
      <LocaleScope
        localeCode={title === null ? interfaceLocaleCode : favorite.locale}
        style={styles.title}
      >
        <ThemedText color="textMuted" variant="caption">
          {title ?? translate('results.general')}
        </ThemedText>
      </LocaleScope>
      <View style={[styles.languageTag, { backgroundColor: colors.surfaceMuted }]}>
        <ThemedText color="textMuted" variant="badge">
          {getBaseLanguage(favorite.locale)}
        </ThemedText>
      </View>
    </LocaleScope>
  );
}

export const FavoriteRow = memo(function FavoriteRow({
  favorite,
  replyNumber,
}: FavoriteRowProps): ReactNode {
  const translate = useTranslate();
  const removeFavorite = useAppStore(state => state.removeFavorite);
  const savedDay = useDayLabel(favorite.savedAt);
  const handleRemove = (): Promise<void> => removeFavorite(favorite);

  return (
    <SwipeToRemove onRemove={handleRemove} recordId={favorite.id}>
      <ReplyBubble
        buttons={
          <>
            <IconButton
              icon="delete"
              label={translate('favorites.removeLabel', { number: replyNumber })}
              onPress={handleRemove}
              size={20}
            />
            <CopyButton replyNumber={replyNumber} text={favorite.textSnapshot} />
          </>
        }
        details={
          <ThemedText color="textMuted" variant="caption">
            {savedDay}
          </ThemedText>
        }
        header={<FavoriteHeader favorite={favorite} />}
        localeCode={favorite.locale}
        onRemove={handleRemove}
        text={favorite.textSnapshot}
      />
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
    marginBottom: -spacing.sm,
    paddingTop: 14,
  },
  languageTag: {
    borderRadius: radius.bubbleTail,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
  },
  title: { flexShrink: 1 },
});
