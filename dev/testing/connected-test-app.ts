import { onTestFinished } from 'vitest';
import { createDevBackend } from '../backend/dev-backend';
import { startTestApp, type TestApp } from './test-app';

/** The test app, connected to a dev backend of its own whose clock runs with the phone's. */
export async function startConnectedApp() {
  let app: TestApp;
  const backend = await createDevBackend({ getNowMs: () => app.standIns.clock.getNowMs() });
  const backendUrl = await backend.app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => backend.app.close());

  const requests: (RequestInit & { path: string })[] = [];
  /** The next requests get these instead of the backend's responses. */
  const stubResponses: Response[] = [];
  app = await startTestApp({
    configuration: { backendUrl },
    async fetchUrl(url, init) {
      requests.push({ ...init, path: url.slice(backendUrl.length) });
      return stubResponses.shift() ?? fetch(url, init);
    },
  });

  return {
    backend,
    requests,
    stubResponses,
    get runtime() {
      return app.runtime;
    },
    get standIns() {
      return app.standIns;
    },
    async restartProcess(): Promise<void> {
      app = await app.restartProcess();
    },
  };
}
