// SKELETON
import Fastify from 'fastify';
import { BACKEND_PORT } from '../ports';

await Fastify().listen({ port: BACKEND_PORT, host: '0.0.0.0' });
