import { BACKEND_PORT } from '../ports';
import { createDevBackend } from './dev-backend';

const { app } = await createDevBackend();
await app.listen({ port: BACKEND_PORT, host: '0.0.0.0' });
