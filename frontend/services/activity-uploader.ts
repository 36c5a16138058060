import type { ActivityType } from '@tarnway/core/track/types';

export const UPLOAD_SITES = ['strava', 'sicami'] as const;
export type UploadSite = (typeof UPLOAD_SITES)[number];

/** Identifies the API application that the user registered with a site. */
export interface ApiCredentials {
  clientId: string;
  clientSecret: string;
}

export interface LinkedAccount {
  /** Empty if the site reports none. */
  name: string;
}

export interface ActivityUpload {
  /** The same for every attempt, so that the site recognizes a retry. */
  externalId: string;
  name: string;
  type: ActivityType;
  /** About a tenth of the size of the GPX text. */
  gzippedGpx: Uint8Array;
}

/** Expected failures are `UploadError` and `HttpError`. */
export interface ActivityUploader {
  /** Uses no network. Resolves to null if no account is linked. */
  readAccount(): Promise<LinkedAccount | null>;
  /** Resolves to null if the user cancels. Strava requires `credentials`. */
  linkAccount(credentials?: ApiCredentials): Promise<LinkedAccount | null>;
  /** Always removes the link from the phone. `isRevoked` is false if the site did not confirm it. */
  unlinkAccount(): Promise<{ isRevoked: boolean }>;
  /** Resolves to the site's id of the activity, also if the site has it already. It runs until `signal` aborts. */
  uploadActivity(upload: ActivityUpload, signal: AbortSignal): Promise<string>;
  getActivityUrl(remoteId: string): string;
}

/** Null for a site that has no direct upload. */
export type ActivityUploaders = Record<UploadSite, ActivityUploader | null>;

export class UploadError extends Error {
  readonly reason:
    'invalidCredentials' | 'accessDenied' | 'missingScope' | 'notLinked' | 'rateLimited' | 'refused' | 'siteFailure';
  /** The site's own explanation, as plain text. */
  readonly detail: string;

  constructor(reason: UploadError['reason'], detail = '') {
    super(`upload site request failed, reason: ${reason}, detail: ${detail}`);
    this.reason = reason;
    this.detail = detail;
  }
}
