import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, spacing, ThemedText } from '../design';
import { useAppStore, useTranslate } from '../state';
import type { Tone } from '../types';
import { ToneSelector } from './ToneSelector';

interface DrawControlsProps {
  isToneLocked: boolean;
}

/** The tone switch and "Draw again" button of Results. */
export function DrawControls({ isToneLocked }: DrawControlsProps): ReactNode {
  const translate = useTranslate();
  const tone = useAppStore(state => state.tone);
  const setTone = useAppStore(state => state.setTone);
  const drawAgain = useAppStore(state => state.drawAgain);

  function handleSelectTone(nextTone: Tone): void {
    setTone(nextTone);
    drawAgain();
  }

  return (
    <View style={styles.controls}>
      <ToneSelector
        isLocked={isToneLocked}
        onSelectTone={handleSelectTone}
        tone={isToneLocked ? 'practical' : tone}
      />
      {isToneLocked && (
        <ThemedText color="textMuted" isCentered variant="caption">
          {translate('tone.locked')}
        </ThemedText>
      )}
      <ActionButton icon="draw" label={translate('results.drawAgain')} onPress={drawAgain} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
});
