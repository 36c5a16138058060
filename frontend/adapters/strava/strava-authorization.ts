import { UploadError } from '../../services/activity-uploader';

/** Its host must equal the callback domain of the user's API application. */
const REDIRECT_URI = 'tarnway://localhost/strava';
const UPLOAD_SCOPE = 'activity:write';

export interface AuthorizationDependencies {
  /** No trailing slash. */
  oauthUrl: string;
  generateId(): string;
  /** Opens `url` in the system browser. Resolves to the redirect's URL, or to null if the user closes the browser. */
  openAuthSession(url: string, redirectUri: string): Promise<string | null>;
}

/** Asks the user for consent. Resolves to the authorization code, or to null if the user cancels. */
export async function requestAuthorizationCode(
  { oauthUrl, generateId, openAuthSession }: AuthorizationDependencies,
  clientId: string,
): Promise<string | null> {
  const state = generateId();
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: UPLOAD_SCOPE,
    state,
  });
  const redirectUrl = await openAuthSession(`${oauthUrl}/mobile/authorize?${query}`, REDIRECT_URI);
  if (redirectUrl === null) return null;

  const parameters = new URL(redirectUrl).searchParams;
  if (parameters.get('error') === 'access_denied') throw new UploadError('accessDenied');
  const code = parameters.get('code');
  if (!code || parameters.get('state') !== state) throw new UploadError('siteFailure', 'invalid redirect');
  if (!parameters.get('scope')?.split(/[, ]/).includes(UPLOAD_SCOPE)) throw new UploadError('missingScope');
  return code;
}
