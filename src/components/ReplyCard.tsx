import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StatusBadge, ThemedText, useWindowClass, type ColorName } from '../design';
import { useTranslate } from '../state';
import type { ReplySnapshot } from '../types';
import { CopyButton } from './CopyButton';
import { FavoriteButton } from './FavoriteButton';
import { ReplyBubble } from './ReplyBubble';

/** With less room than this beside the badge, the hint wraps below it. */
const MIN_HINT_WIDTH = 76;

interface ReplyCardProps {
  reply: ReplySnapshot;
  /** The one-based index within the draw. */
  replyNumber: number;
  color?: ColorName;
}

export function ReplyCard({ reply, replyNumber, color }: ReplyCardProps): ReactNode {
  const { isNarrow } = useWindowClass();
  const translate = useTranslate();
  const isPlayful = reply.tone === 'playful';
  return (
    <ReplyBubble
      buttons={
        <>
          <FavoriteButton replyNumber={replyNumber} reply={reply} />
          <CopyButton replyNumber={replyNumber} text={reply.text} />
        </>
      }
      color={color}
      details={
        <>
          <StatusBadge
            color={isPlayful ? 'playful' : 'accent'}
            label={translate(`tone.${reply.tone}`)}
          />
          {isPlayful && (
            <ThemedText color="textMuted" style={!isNarrow && styles.hint} variant="hint">
              {translate('reply.audienceHint')}
            </ThemedText>
          )}
        </>
      }
      localeCode={reply.locale}
      text={reply.text}
    />
  );
}

const styles = StyleSheet.create({
  hint: { flexBasis: MIN_HINT_WIDTH, flexGrow: 1 },
});
