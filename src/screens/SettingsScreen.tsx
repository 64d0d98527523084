import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LANGUAGES, listVariants } from '../catalog';
import { AboutSection, LocalePicker, ScreenFrame, ScreenHeader, ScrollPage } from '../components';
import { MessageDialog, RowGroup, ThemedText } from '../design';
import { useAppStore, useTranslate } from '../state';
import { useScreenNavigation } from './useScreenNavigation';

export function SettingsScreen(): ReactNode {
  const translate = useTranslate();
  const { goBack } = useScreenNavigation();
  const locale = useAppStore(state => state.locale);
  const changeLanguage = useAppStore(state => state.changeLanguage);
  const changeLocale = useAppStore(state => state.changeLocale);
  const isRestartPromptVisible = useAppStore(state => state.isRestartPromptVisible);
  const dismissRestartPrompt = useAppStore(state => state.dismissRestartPrompt);
  const variants = listVariants(locale.baseLanguage);
  const [language = locale] = variants;

  return (
    <ScreenFrame
      header={
        <ScreenHeader onBack={goBack}>
          <ThemedText role="heading" variant="subheading">
            {translate('settings.title')}
          </ThemedText>
        </ScreenHeader>
      }
      // No tab bar covers the home indicator on this screen.
      footer={<SafeAreaView edges={['bottom']} />}
    >
      <ScrollPage>
        <ThemedText role="heading" variant="section">
          {translate('settings.language')}
        </ThemedText>
        <RowGroup>
          <LocalePicker
            getOptionLabel={option => option.displayName}
            icon="language"
            label={translate('settings.language')}
            onSelect={changeLanguage}
            options={LANGUAGES}
            selected={language}
          />
          {variants.length > 1 && (
            <LocalePicker
              getOptionLabel={option => option.regionName ?? option.displayName}
              icon="region"
              key={language.code}
              label={translate('settings.region')}
              onSelect={changeLocale}
              options={variants}
              selected={locale}
            />
          )}
        </RowGroup>
        <ThemedText color="textMuted" variant="caption">
          {translate('settings.languageNote')}
        </ThemedText>
        <AboutSection />
      </ScrollPage>
      <MessageDialog
        dismissLabel={translate('common.ok')}
        isVisible={isRestartPromptVisible}
        message={translate('settings.restartMessage')}
        onDismiss={dismissRestartPrompt}
        title={translate('settings.restartTitle')}
      />
    </ScreenFrame>
  );
}
