// Worker threads do not inherit the TypeScript loader on Node 20.
import { register } from 'tsx/esm/api';

register();

export default (await import('./render-tile.ts')).renderTile;
