import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { WebViewTerrainView } from './WebViewTerrainView';

const mockPostMessage = jest.fn();
const mockDownloadAsset = jest.fn(async () => ({ localUri: 'file:///cache/page.html' }));

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) } }));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { text: async () => `content of ${uri}` };
  },
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} />;
    },
  };
});

async function renderView() {
  const props = { ref: createRef(), onEvent: jest.fn() };
  render(<WebViewTerrainView label="Terrain" {...props} />);
  return { ...props, webView: await screen.findByLabelText('Terrain') };
}

it('loads the page from the bundled asset', async () => {
  const { webView } = await renderView();

  expect(webView.props.source.html).toBe('content of file:///cache/page.html');
});

it('permits no navigation away from the page', async () => {
  const { onShouldStartLoadWithRequest, source } = (await renderView()).webView.props;

  expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://other.invalid/' })).toBe(false);
});

it('sends a command as JSON', async () => {
  const { ref } = await renderView();

  ref.current.sendCommand({ type: 'stopFlight' });

  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"stopFlight"}');
});

it('parses an event of the page', async () => {
  const { webView, onEvent } = await renderView();

  fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"ready"}' } });

  expect(onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

it('reports a crash when the system ends the web process', async () => {
  const { webView, onEvent } = await renderView();

  fireEvent(webView, Platform.OS === 'android' ? 'renderProcessGone' : 'contentProcessDidTerminate');

  expect(onEvent).toHaveBeenCalledWith({ type: 'failed', failure: 'crash' });
});

it('reports a crash if the asset cannot be read', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  mockDownloadAsset.mockRejectedValueOnce(new Error('ENOSPC'));
  const onEvent = jest.fn();

  render(<WebViewTerrainView ref={null} label="Terrain" onEvent={onEvent} />);

  await waitFor(() => expect(onEvent).toHaveBeenCalledWith({ type: 'failed', failure: 'crash' }));
});
