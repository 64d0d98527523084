import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { getTextDirection } from '../i18n';
import { useScopeLocaleCode } from './LocaleScope';
import type { ColorName } from './tokens';
import { getTextStyle, type TextVariant } from './typography';
import { useTheme } from './useTheme';

/** Large headings grow less than body text, as the platforms' own do, so long words still fit. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  subheading: 1.75,
};

interface ThemedTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function ThemedText({
  variant,
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: ThemedTextProps): ReactNode {
  const { colors } = useTheme();
  const localeCode = useScopeLocaleCode();
  return (
    <Text
      accessibilityLanguage={localeCode}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        isCentered && styles.centered,
        getTextStyle(variant, localeCode),
        { color: colors[color], writingDirection: getTextDirection(localeCode) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  text: { flexShrink: 1 },
});
