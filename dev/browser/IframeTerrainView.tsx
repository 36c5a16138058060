import terrainPage from '@tarnway/frontend/assets/dist/terrain-page.html';
import type { TerrainEvent, TerrainViewProps } from '@tarnway/frontend/services/terrain-view';
import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

/** The object that react-native-webview injects into a page. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };</script>`;

async function fetchPage(): Promise<string> {
  const response = await fetch(Asset.fromModule(terrainPage).uri);
  return (await response.text()).replace('<body>', `<body>${BRIDGE_SCRIPT}`);
}

export function IframeTerrainView({ ref, label, onEvent }: TerrainViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string>();
  const emitEvent = useEffectEvent(onEvent);

  useImperativeHandle(
    ref,
    () => ({ sendCommand: (command) => frameRef.current?.contentWindow?.postMessage(JSON.stringify(command)) }),
    [],
  );

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) emitEvent(JSON.parse(data) as TerrainEvent);
    }
    fetchPage().then(setHtml, () => emitEvent({ type: 'failed', failure: 'crash' }));
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return html && <iframe ref={frameRef} title={label} srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
