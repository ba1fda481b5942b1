/** Settings shared by `npm run dev`, the preview and the end-to-end tests. */

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/uptower_dev';
export const LISTEN_ADDRESS = process.env.LISTEN_ADDRESS ?? '127.0.0.1:8080';
export const METRO_PORT = process.env.METRO_PORT ?? '8081';
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';
