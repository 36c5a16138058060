import {
  UploadError,
  type ActivityUploader,
  type ActivityUploaders,
  type UploadSite,
} from '@tarnway/frontend/services/activity-uploader';
import { HttpError } from '@tarnway/frontend/services/http-client';
import type { StandInContext } from './stand-in-context';
import { createStandInStore } from './stand-in-store';

interface FakeUploadsState {
  uploadMode: 'succeed' | 'refuse' | 'hang';
  linkMode: 'succeed' | 'cancel' | 'accessDenied' | 'invalidCredentials';
  /** False is the production state. It applies at the next start of the app. */
  hasSicamiUploader: boolean;
  linkedSites: UploadSite[];
  /** What the sites hold. */
  remoteActivities: { site: UploadSite; externalId: string; name: string; remoteId: string }[];
}

const FIRST_REMOTE_ID = 1001;

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

export function createFakeActivityUploaders({ stateStorage, connectivityMonitor }: StandInContext) {
  const store = createStandInStore<FakeUploadsState>(stateStorage, 'uploads', {
    uploadMode: 'succeed',
    linkMode: 'succeed',
    hasSicamiUploader: true,
    linkedSites: [],
    remoteActivities: [],
  });
  const getNetworkMode = () => connectivityMonitor.store.getState().mode;

  function createUploader(site: UploadSite): ActivityUploader {
    const readAccount = async () => (store.getState().linkedSites.includes(site) ? { name: 'Test account' } : null);
    return {
      readAccount,
      async linkAccount() {
        const { linkMode, linkedSites } = store.getState();
        if (getNetworkMode() !== 'online') throw new HttpError('network');
        if (linkMode === 'cancel') return null;
        if (linkMode !== 'succeed') throw new UploadError(linkMode);
        store.setState({ linkedSites: [...linkedSites, site] });
        return readAccount();
      },
      async unlinkAccount() {
        store.setState(({ linkedSites }) => ({ linkedSites: linkedSites.filter((linkedSite) => linkedSite !== site) }));
        return { isRevoked: getNetworkMode() === 'online' };
      },
      async uploadActivity({ externalId, name }, signal) {
        const { uploadMode, remoteActivities } = store.getState();
        if (getNetworkMode() === 'offline') throw new HttpError('network');
        if (!signal.aborted && (uploadMode === 'hang' || getNetworkMode() === 'hanging')) await waitForAbort(signal);
        if (signal.aborted) throw new HttpError('aborted');
        if (uploadMode === 'refuse') throw new UploadError('refused', 'The file could not be processed.');
        const duplicate = remoteActivities.find((remote) => remote.site === site && remote.externalId === externalId);
        if (duplicate) return duplicate.remoteId;
        const remoteId = String(FIRST_REMOTE_ID + remoteActivities.length);
        store.setState({ remoteActivities: [...remoteActivities, { site, externalId, name, remoteId }] });
        return remoteId;
      },
      getActivityUrl: (remoteId) => `https://${site}.example/activities/${remoteId}`,
    };
  }

  const uploaders: ActivityUploaders = {
    strava: createUploader('strava'),
    sicami: store.getState().hasSicamiUploader ? createUploader('sicami') : null,
  };
  return { ...uploaders, store };
}
