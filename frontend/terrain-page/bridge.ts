import type { TerrainCommand, TerrainEvent } from '../services/terrain-view';

declare global {
  interface Window {
    /** The host defines it before the page's script runs. */
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function emitEvent(event: TerrainEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(listener: (command: TerrainCommand) => void): void {
  // iOS dispatches on the window and Android on the document, without bubbling. The capture phase receives both.
  window.addEventListener('message', ({ data }: MessageEvent<string>) => listener(JSON.parse(data) as TerrainCommand), {
    capture: true,
  });
}
