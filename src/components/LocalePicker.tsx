import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import {
  radius,
  spacing,
  StrokeIcon,
  ThemedText,
  TRANSPARENT,
  useHorizontalInset,
  useTheme,
  useWindowClass,
  type IconName,
} from '../design';
import { useTranslate } from '../state';
import type { Locale } from '../types';

interface LocalePickerProps {
  icon: IconName;
  label: string;
  options: Locale[];
  selected: Locale;
  getOptionLabel: (locale: Locale) => string;
  onSelect: (locale: Locale) => Promise<void>;
}

/** A settings row. The platform's picker lies over it, transparent, and takes its touches and focus. */
export function LocalePicker({
  icon,
  label,
  options,
  selected,
  getOptionLabel,
  onSelect,
}: LocalePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { isNarrow } = useWindowClass();
  const translate = useTranslate();
  // The option shown while the iOS wheel is open or the change is being saved.
  const [draft, setDraft] = useState<Locale | null>(null);
  const wasDonePressed = useRef(false);
  const shown = draft ?? selected;
  // In landscape, the wheel's Done button would otherwise sit under the display cutout.
  const toolbarStyle = { paddingHorizontal: spacing.md + useHorizontalInset() };

  async function commitOption(option: Locale): Promise<void> {
    if (option !== selected) await onSelect(option);
    setDraft(null);
  }

  function handleValueChange(code: string): void {
    const option = options.find(candidate => candidate.code === code);
    // PickerSelect also calls this to echo its own `value` prop.
    if (!option || option === shown) return;
    setDraft(option);
    // The iOS wheel reports every stop, so it commits on Done instead.
    if (Platform.OS !== 'ios') commitOption(option);
  }

  // iOS cannot present the restart prompt until the wheel's modal has finished closing.
  function handleWheelDismiss(): void {
    commitOption(wasDonePressed.current ? shown : selected);
  }

  return (
    <View>
      <View aria-hidden style={[styles.row, draft && { backgroundColor: colors.surfaceMuted }]}>
        <StrokeIcon name={icon} />
        <View style={[styles.texts, !isNarrow && styles.textsInline]}>
          <ThemedText variant="body">{label}</ThemedText>
          <ThemedText color="accent" variant="body">
            {getOptionLabel(shown)}
          </ThemedText>
        </View>
        {/* Android's picker always draws its own arrow at this position. */}
        <View style={Platform.OS === 'android' && styles.invisible}>
          <StrokeIcon name="choose" size={16} />
        </View>
      </View>
      <PickerSelect
        darkTheme={isDark}
        doneText={translate('common.done')}
        items={options.map(option => ({ label: getOptionLabel(option), value: option.code }))}
        modalProps={{
          onDismiss: handleWheelDismiss,
          supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'],
        }}
        onClose={isDone => {
          wasDonePressed.current = isDone;
        }}
        onOpen={() => setDraft(selected)}
        onValueChange={handleValueChange}
        pickerProps={{
          // TalkBack reads only this label, so it includes the value.
          accessibilityLabel: `${label}, ${getOptionLabel(shown)}`,
          dropdownIconColor: colors.textMuted,
          prompt: label,
        }}
        placeholder={{}}
        style={{
          chevronContainer: styles.invisible,
          done: { color: colors.accent },
          doneDark: { color: colors.accent },
          inputAndroid: styles.transparentInput,
          inputIOS: styles.transparentInput,
          modalViewMiddle: toolbarStyle,
          modalViewMiddleDark: toolbarStyle,
          viewContainer: StyleSheet.absoluteFill,
        }}
        // On iOS the inner input swallows the tap unless it ignores touches.
        textInputProps={{ pointerEvents: 'none' }}
        touchableDoneProps={{
          accessibilityLabel: translate('common.done'),
          hitSlop: spacing.lg,
          accessibilityRole: 'button',
        }}
        touchableWrapperProps={{
          accessibilityLabel: label,
          accessibilityValue: { text: getOptionLabel(shown) },
          accessibilityRole: 'button',
          style: styles.fill,
        }}
        value={shown.code}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  invisible: { opacity: 0 },
  row: {
    alignItems: 'center',
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: 10,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  textsInline: {
    alignItems: 'center',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  transparentInput: { color: TRANSPARENT, height: '100%' },
});
