// SKELETON
import Fastify from 'fastify';
import { TILE_SERVER_PORT } from '../ports';

await Fastify().listen({ port: TILE_SERVER_PORT, host: '0.0.0.0' });
