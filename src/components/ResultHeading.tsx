import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { NoticeBanner, ThemedText } from '../design';
import type { Translate } from '../i18n';
import { isSensitiveMatch } from '../search';
import { useTranslate, type DrawResult } from '../state';

function getTitle({ draw, match }: DrawResult, translate: Translate): string {
  return (
    match.situation?.title ?? translate(draw.query === null ? 'results.general' : 'results.noMatch')
  );
}

/** The title and notices of a draw. It announces each new draw to a screen reader. */
export function ResultHeading({ result }: { result: DrawResult }): ReactNode {
  const translate = useTranslate();
  const { draw, match } = result;
  const prefix = match.matchType === 'related' ? `${translate('results.closestMatch')} ` : '';
  const title = getTitle(result, translate);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      translate('results.announcement', { title: prefix + title })
    );
  }, [draw.id, prefix, title, translate]);

  return (
    <>
      <ThemedText role="heading" variant="heading">
        {prefix !== '' && (
          <ThemedText color="textMuted" variant="heading">
            {prefix}
          </ThemedText>
        )}
        {title}
      </ThemedText>
      {match.querySensitivity === 'crisis' && (
        <NoticeBanner color="accent" icon="help" text={translate('results.crisisNote')} />
      )}
      {isSensitiveMatch(match) && (
        <NoticeBanner
          color="sensitive"
          icon="sensitive"
          text={translate('results.respectfulNote')}
        />
      )}
    </>
  );
}
