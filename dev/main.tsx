import './preview.css';

import { useState, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { App } from '../src/App';
import { loadBundledContent } from '../src/catalog';
import { getTextDirection } from '../src/i18n';
import { createBrowserDependencies } from './createBrowserDependencies';
import { previewOptions } from './previewOptions';
import { createSampleData } from './sampleData';
import { simulateFontScale } from './simulateFontScale';

function PreviewRoot(): ReactNode {
  const [direction, setDirection] = useState(getTextDirection(navigator.language));
  const [dependencies] = useState(() => createBrowserDependencies(setDirection));
  // react-native-web resolves start and end styles from `dir`, which React Native's types lack.
  const directionProps = { dir: direction };
  return (
    <View {...directionProps} style={styles.root}>
      <App dependencies={dependencies} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

async function storeSampleData(sample: string): Promise<void> {
  const data = await createSampleData(
    sample === 'full' ? 'full' : 'small',
    navigator.language,
    loadBundledContent
  );
  Object.entries(data).forEach(([key, value]) => localStorage.setItem(key, JSON.stringify(value)));
}

// react-native-web always reports a screen reader, and returns no subscription.
AccessibilityInfo.isScreenReaderEnabled = async () => false;
AccessibilityInfo.addEventListener = () => ({ remove: () => {} });

if (previewOptions.fontScale !== 1) simulateFontScale(previewOptions.fontScale);
if (previewOptions.sample !== null) await storeSampleData(previewOptions.sample);
createRoot(document.getElementById('root')!).render(<PreviewRoot />);
