import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from './IconButton';
import { useScopeDirection, useScopeLocaleCode } from './LocaleScope';
import { StrokeIcon } from './StrokeIcon';
import { Surface } from './Surface';
import { ThemedText } from './ThemedText';
import { radius, spacing } from './tokens';
import { getTextStyle } from './typography';
import { useTheme } from './useTheme';
import { useWindowClass } from './useWindowClass';

interface SearchFieldProps extends Pick<
  TextInputProps,
  'maxLength' | 'onSubmitEditing' | 'returnKeyType'
> {
  label: string;
  clearLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  clearLabel,
  placeholder,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const { isCompact } = useWindowClass();
  const { fontFamily, fontSize } = getTextStyle('input', useScopeLocaleCode());
  // Unlike `Text`, an input does not take its alignment from the layout direction.
  const textAlign = useScopeDirection() === 'rtl' ? 'right' : 'left';
  const [isFocused, setIsFocused] = useState(false);
  const isEmpty = inputProps.value === '';

  return (
    <Surface style={styles.field}>
      {isFocused && <View style={[styles.focusRing, { borderColor: colors.accent }]} />}
      <StrokeIcon name="search" />
      <View style={styles.inputFrame}>
        {/* A native placeholder is cut off at one line; this one wraps in a long language or at large text. */}
        {isEmpty && (
          <ThemedText
            aria-hidden
            color="textMuted"
            style={styles.placeholder}
            variant={isCompact ? 'caption' : 'input'}
          >
            {placeholder}
          </ThemedText>
        )}
        <TextInput
          accessibilityHint={placeholder}
          aria-label={label}
          autoCapitalize="none"
          autoComplete="off"
          // Android takes its caret and highlight from the native theme's accent.
          selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
          onBlur={() => setIsFocused(false)}
          onFocus={() => setIsFocused(true)}
          role="searchbox"
          style={[styles.input, { color: colors.text, fontFamily, fontSize, textAlign }]}
          {...inputProps}
        />
      </View>
      {!isEmpty && (
        <IconButton
          icon="clear"
          label={clearLabel}
          onPress={() => inputProps.onChangeText('')}
          size={18}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', flexDirection: 'row', paddingStart: 14 },
  focusRing: {
    borderRadius: radius.lg,
    borderWidth: 2,
    inset: -1,
    pointerEvents: 'none',
    position: 'absolute',
  },
  input: { inset: 0, paddingHorizontal: 10, paddingVertical: 0, position: 'absolute' },
  inputFrame: { flex: 1, justifyContent: 'center', minHeight: 50 },
  placeholder: { paddingHorizontal: 10, paddingVertical: spacing.xs },
});
