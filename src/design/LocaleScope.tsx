import { createContext, useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getTextDirection } from '../i18n';
import type { TextDirection } from '../types';

const LocaleCodeContext = createContext('en');

interface LocaleScopeProps {
  localeCode: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Gives its children the layout direction, font and screen reader language of `localeCode`. */
export function LocaleScope({ localeCode, style, children }: LocaleScopeProps): ReactNode {
  return (
    <LocaleCodeContext value={localeCode}>
      <View style={[style, { direction: getTextDirection(localeCode) }]}>{children}</View>
    </LocaleCodeContext>
  );
}

export function useScopeLocaleCode(): string {
  return useContext(LocaleCodeContext);
}

export function useScopeDirection(): TextDirection {
  return getTextDirection(useScopeLocaleCode());
}
