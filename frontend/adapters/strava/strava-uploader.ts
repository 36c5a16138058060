import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import type { ActivityType } from '@tarnway/core/track/types';
import * as v from 'valibot';
import type { ActivityUpload, ActivityUploader } from '../../services/activity-uploader';
import type { Clock } from '../../services/clock';
import { HttpError, type HttpRequest, type HttpResponse } from '../../services/http-client';
import { createStravaAccount, type AccountDependencies } from './strava-account';
import { createRefusalError, parseResponse, readErrorText, REQUEST_TIMEOUT_MS } from './strava-response';

export interface StravaDependencies extends AccountDependencies {
  /** No trailing slash. */
  apiUrl: string;
}

const SPORT_TYPES: Record<ActivityType, string> = { hike: 'Hike', run: 'Run', bike: 'Ride', other: 'Workout' };
const POLL_INTERVAL_MS = 2000;
/** An upper bound only: the caller's signal sets the timeout, by the size of the file. */
const FILE_TIMEOUT_MS = 60 * 60_000;
const DUPLICATE_PATTERN = /duplicate of (?:activity |<a href=['"]\/activities\/)(\d+)/;
/** Reads the id from the text, because `JSON.parse` rounds integers above 2^53. */
const ACTIVITY_ID_PATTERN = /"activity_id"\s*:\s*(\d+)/;

const uploadSchema = v.object({ id_str: v.pipe(v.string(), v.digits()) });

/** Expo's fetch cannot send a `FormData` file part from memory. */
function buildMultipartBody({ externalId, name, type, gzippedGpx }: ActivityUpload, boundary: string) {
  const fields = { data_type: 'gpx.gz', name, external_id: externalId, sport_type: SPORT_TYPES[type] };
  const partStart = `--${boundary}\r\nContent-Disposition: form-data;`;
  const fieldParts = Object.entries(fields).map(([field, value]) => `${partStart} name="${field}"\r\n\r\n${value}\r\n`);
  const fileHeader = `${partStart} name="file"; filename="activity.gpx.gz"\r\nContent-Type: application/gzip\r\n\r\n`;
  const encoder = new TextEncoder();
  const head = encoder.encode(fieldParts.join('') + fileHeader);
  const tail = encoder.encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + gzippedGpx.length + tail.length);
  body.set(head);
  body.set(gzippedGpx, head.length);
  body.set(tail, head.length + gzippedGpx.length);
  return body;
}

/** Returns the id of the new activity, or of the one that it duplicates. Undefined if there is none yet. */
function findActivityId(response: HttpResponse): string | undefined {
  const duplicateId = readErrorText(response)?.match(DUPLICATE_PATTERN)?.[1];
  return duplicateId ?? new TextDecoder().decode(response.body).match(ACTIVITY_ID_PATTERN)?.[1];
}

function waitForNextPoll(clock: Clock, signal: AbortSignal): Promise<void> {
  const startMs = clock.getNowMs();
  return new Promise((resolve, reject) => {
    const unsubscribe = clock.subscribeToTicks(() => {
      if (!signal.aborted && !hasDurationElapsed(POLL_INTERVAL_MS, startMs, clock.getNowMs())) return;
      unsubscribe();
      if (signal.aborted) reject(new HttpError('aborted'));
      else resolve();
    });
  });
}

export function createStravaUploader(dependencies: StravaDependencies): ActivityUploader {
  const { apiUrl, clock, httpClient, generateId } = dependencies;
  const { getAccessToken, ...account } = createStravaAccount(dependencies);

  function sendWithToken(request: HttpRequest, accessToken: string): Promise<HttpResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return httpClient.sendRequest({ ...request, headers });
  }

  async function sendApiRequest(request: HttpRequest): Promise<HttpResponse> {
    const accessToken = await getAccessToken();
    const response = await sendWithToken(request, accessToken);
    return response.status === 401 ? sendWithToken(request, await getAccessToken(accessToken)) : response;
  }

  async function uploadActivity(upload: ActivityUpload, signal: AbortSignal): Promise<string> {
    const boundary = generateId();
    let response = await sendApiRequest({
      url: `${apiUrl}/uploads`,
      method: 'POST',
      headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
      body: buildMultipartBody(upload, boundary),
      timeoutMs: FILE_TIMEOUT_MS,
      signal,
    });
    while (true) {
      const activityId = findActivityId(response);
      if (activityId) return activityId;
      const { id_str: uploadId } = parseResponse(response, uploadSchema);
      const errorText = readErrorText(response);
      if (errorText) throw createRefusalError(errorText);
      await waitForNextPoll(clock, signal);
      response = await sendApiRequest({ url: `${apiUrl}/uploads/${uploadId}`, timeoutMs: REQUEST_TIMEOUT_MS, signal });
    }
  }

  return { ...account, uploadActivity, getActivityUrl: (remoteId) => `https://www.strava.com/activities/${remoteId}` };
}
