import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
export const PREVIEW_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/preview');
/** Playwright empties test-results/ before each run. */
export const MEDIA_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results/media');
export const BINARY_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/bin');
export const DEV_SERVER_BINARY = path.join(BINARY_DIRECTORY, 'dev');
