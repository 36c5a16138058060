import { openAuthSessionAsync } from 'expo-web-browser';
import { createActivityUploaders } from './activity-uploaders';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'state-1' }));

const CREDENTIALS = { clientId: '123', clientSecret: 'secret' };
const TOKENS = { access_token: 'access', refresh_token: 'refresh', expires_at: 1, athlete: { firstname: 'Test' } };

function createUploaders() {
  const sendRequest = jest.fn(async () => ({ status: 200, body: new TextEncoder().encode(JSON.stringify(TOKENS)) }));
  const uploaders = createActivityUploaders({
    httpClient: { sendRequest },
    secretStorage: { writeSecret: jest.fn() },
    stravaApiUrl: 'https://api.example',
  });
  return { ...uploaders, sendRequest };
}

it('opens the authorization page without the client secret', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await createUploaders().strava.linkAccount(CREDENTIALS);
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
    'https://www.strava.com/oauth/mobile/authorize?client_id=123&redirect_uri=tarnway%3A%2F%2Flocalhost%2Fstrava&response_type=code&scope=activity%3Awrite&state=state-1',
    'tarnway://localhost/strava',
  );
});

it('exchanges the code of the redirect', async () => {
  const url = 'tarnway://localhost/strava?state=state-1&code=abc&scope=read,activity:write';
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url });
  const { strava, sendRequest } = createUploaders();
  expect(await strava.linkAccount(CREDENTIALS)).toEqual({ name: 'Test' });
  expect(sendRequest.mock.calls[0][0]).toMatchObject({
    url: 'https://www.strava.com/oauth/token',
    body: 'client_id=123&client_secret=secret&grant_type=authorization_code&code=abc',
  });
});

it.each(['cancel', 'dismiss'])('treats the browser result %s as a cancellation', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await createUploaders().strava.linkAccount(CREDENTIALS)).toBeNull();
});

it('has no uploader for Sicami', () => {
  expect(createUploaders().sicami).toBeNull();
});
