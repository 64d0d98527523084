import type { ReactNode } from 'react';

import { displayName } from '../../app.json';
import { CategoryGrid, QueryPanel, ScreenFrame, ScreenHeader, ScrollPage } from '../components';
import { LocaleScope, LogoMark, ThemedText, useWindowClass } from '../design';
import { useAppStore, useTranslate } from '../state';
import { useScreenNavigation } from './useScreenNavigation';

export function FindScreen(): ReactNode {
  const { isTablet, isCompact } = useWindowClass();
  const phoneTitleVariant = isCompact ? 'subheading' : 'title';
  const translate = useTranslate();
  const { openCategory, openResults, openSettings } = useScreenNavigation();
  const drawForQuery = useAppStore(state => state.drawForQuery);
  const drawForSituation = useAppStore(state => state.drawForSituation);

  return (
    <ScreenFrame
      header={
        <ScreenHeader onOpenSettings={openSettings}>
          <LogoMark size={28} />
          {/* The wordmark stays in Inter in every language. */}
          <LocaleScope localeCode="en">
            <ThemedText variant="subheading">{displayName}</ThemedText>
          </LocaleScope>
        </ScreenHeader>
      }
    >
      <ScrollPage>
        <ThemedText role="heading" variant={isTablet ? 'display' : phoneTitleVariant}>
          {translate('find.title')}
        </ThemedText>
        <QueryPanel
          onDraw={query => openResults(() => drawForQuery(query))}
          onSelectSuggestion={(situation, match) =>
            openResults(() => drawForSituation(situation, match))
          }
        >
          <CategoryGrid onSelectCategory={openCategory} />
        </QueryPanel>
      </ScrollPage>
    </ScreenFrame>
  );
}
