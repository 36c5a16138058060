import pLimit from 'p-limit';
import * as v from 'valibot';
import { UploadError, type ApiCredentials, type LinkedAccount } from '../../services/activity-uploader';
import type { Clock } from '../../services/clock';
import type { HttpClient } from '../../services/http-client';
import type { SecretStorage } from '../../services/secret-storage';
import { requestAuthorizationCode, type AuthorizationDependencies } from './strava-authorization';
import { parseResponse, REQUEST_TIMEOUT_MS } from './strava-response';

export interface AccountDependencies extends AuthorizationDependencies {
  clock: Clock;
  httpClient: HttpClient;
  secretStorage: SecretStorage;
}

interface StravaLink extends ApiCredentials, LinkedAccount {
  accessToken: string;
  refreshToken: string;
  expiresAtMs: number;
}

const LINK_KEY = 'strava.link';
const EXPIRY_MARGIN_MS = 5 * 60_000;

const tokenSchema = v.object({
  access_token: v.string(),
  refresh_token: v.string(),
  expires_at: v.number(),
  athlete: v.nullish(v.object({ firstname: v.nullish(v.string()), lastname: v.nullish(v.string()) })),
});

/** Owns the credentials and tokens, which are one value in secure storage. */
export function createStravaAccount(dependencies: AccountDependencies) {
  const { clock, httpClient, secretStorage, oauthUrl } = dependencies;
  // A refresh invalidates the previous refresh token, so operations on the link must not overlap.
  const enqueueOperation = pLimit(1);

  async function readLink(): Promise<StravaLink | null> {
    const json = await secretStorage.readSecret(LINK_KEY);
    return json === null ? null : (JSON.parse(json) as StravaLink);
  }

  function postForm(path: string, fields: Record<string, string>, headers?: Record<string, string>) {
    return httpClient.sendRequest({
      url: `${oauthUrl}/${path}`,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded', ...headers },
      body: new URLSearchParams(fields).toString(),
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
  }

  /** Stores the new tokens before they are used. Resolves to null if Strava rejects the credentials or the grant. */
  async function exchangeGrant(
    { clientId, clientSecret, name }: ApiCredentials & LinkedAccount,
    grant: Record<string, string>,
  ): Promise<StravaLink | null> {
    const response = await postForm('token', { client_id: clientId, client_secret: clientSecret, ...grant });
    if (response.status === 400 || response.status === 401) return null;
    const { access_token, refresh_token, expires_at, athlete } = parseResponse(response, tokenSchema);
    const link: StravaLink = {
      clientId,
      clientSecret,
      name: athlete ? [athlete.firstname, athlete.lastname].join(' ').trim() : name,
      accessToken: access_token,
      refreshToken: refresh_token,
      expiresAtMs: expires_at * 1000,
    };
    await secretStorage.writeSecret(LINK_KEY, JSON.stringify(link));
    return link;
  }

  async function readAccount(): Promise<LinkedAccount | null> {
    const link = await readLink();
    return link && { name: link.name };
  }

  async function linkAccount(credentials?: ApiCredentials): Promise<LinkedAccount | null> {
    if (!credentials) throw new UploadError('invalidCredentials');
    const code = await requestAuthorizationCode(dependencies, credentials.clientId);
    if (code === null) return null;
    const grant = { grant_type: 'authorization_code', code };
    const link = await enqueueOperation(() => exchangeGrant({ ...credentials, name: '' }, grant));
    if (!link) throw new UploadError('invalidCredentials');
    return { name: link.name };
  }

  function unlinkAccount(): Promise<{ isRevoked: boolean }> {
    return enqueueOperation(async () => {
      const link = await readLink();
      if (!link) return { isRevoked: true };
      await secretStorage.deleteSecret(LINK_KEY);
      const headers = { Authorization: `Basic ${btoa(`${link.clientId}:${link.clientSecret}`)}` };
      const response = await postForm('revoke', { token: link.refreshToken }, headers).catch(() => null);
      return { isRevoked: response !== null && response.status < 300 };
    });
  }

  /** Refreshes a token that expires soon or equals `rejectedToken`. A rejected refresh removes the link. */
  function getAccessToken(rejectedToken?: string): Promise<string> {
    return enqueueOperation(async () => {
      const link = await readLink();
      if (!link) throw new UploadError('notLinked');
      const isExpired = link.expiresAtMs - EXPIRY_MARGIN_MS <= clock.getNowMs();
      if (!isExpired && link.accessToken !== rejectedToken) return link.accessToken;
      const renewedLink = await exchangeGrant(link, { grant_type: 'refresh_token', refresh_token: link.refreshToken });
      if (renewedLink) return renewedLink.accessToken;
      await secretStorage.deleteSecret(LINK_KEY);
      throw new UploadError('notLinked');
    });
  }

  return { readAccount, linkAccount, unlinkAccount, getAccessToken };
}
