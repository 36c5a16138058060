import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import terrainPage from '../assets/dist/terrain-page.html';
import type { TerrainEvent, TerrainViewProps } from '../services/terrain-view';

/** Never requested. It gives the page the origin that its worker needs. */
const BASE_URL = 'https://terrain.invalid/';

/** Reads the page from the app bundle when the view first opens, so that it costs nothing at start-up. */
async function readPageSource() {
  const { localUri } = await Asset.fromModule(terrainPage).downloadAsync();
  if (!localUri) throw new Error('the asset terrain-page.html has no localUri');
  return { html: await new File(localUri).text(), baseUrl: BASE_URL };
}

export function WebViewTerrainView({ ref, label, onEvent }: TerrainViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [source, setSource] = useState<{ html: string; baseUrl: string }>();
  const reportCrash = () => onEvent({ type: 'failed', failure: 'crash' });

  useImperativeHandle(
    ref,
    () => ({ sendCommand: (command) => webViewRef.current?.postMessage(JSON.stringify(command)) }),
    [],
  );

  const handleReadError = useEffectEvent((error: unknown) => {
    console.error('reading the 3D page failed', error);
    reportCrash();
  });
  useEffect(() => void readPageSource().then(setSource, (error) => handleReadError(error)), []);

  if (!source) return null;
  return (
    <WebView
      ref={webViewRef}
      source={source}
      accessibilityLabel={label}
      style={styles.webView}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      textZoom={100}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL}
      onMessage={({ nativeEvent }) => onEvent(JSON.parse(nativeEvent.data) as TerrainEvent)}
      onError={reportCrash}
      onRenderProcessGone={reportCrash}
      onContentProcessDidTerminate={reportCrash}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
