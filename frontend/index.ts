import { createPhoneServices } from './adapters/phone-services';
import { createRuntimeLoader, type RuntimeLoader } from './features/runtime-loader';
import { registerApp } from './register-app';

const loadRuntime: RuntimeLoader = createRuntimeLoader(createPhoneServices(() => loadRuntime()));

registerApp(loadRuntime);
