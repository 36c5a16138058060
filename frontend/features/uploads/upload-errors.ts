import { t } from 'i18next';
import { UploadError, type UploadSite } from '../../services/activity-uploader';
import { HttpError } from '../../services/http-client';
import { UserError } from '../errors/user-error';

/** Returns a `UserError` for an expected failure of a site, and any other error unchanged. */
export function translateUploadError(error: unknown, site: UploadSite): unknown {
  const siteName = t(`uploads.siteNames.${site}`);
  if (error instanceof UploadError) {
    return new UserError(t(`uploads.errors.${error.reason}`, { siteName, detail: error.detail }));
  }
  if (!(error instanceof HttpError)) return error;
  return new UserError(
    t(error.reason === 'network' ? 'uploads.errors.network' : 'uploads.errors.timeout', { siteName }),
  );
}
