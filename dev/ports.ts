export const PREVIEW_PORT = 8081;
export const TILE_SERVER_PORT = 8090;
export const BACKEND_PORT = 8091;
