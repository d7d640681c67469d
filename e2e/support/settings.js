import path from 'node:path';

export const HOST = '127.0.0.1';

// A run uses E2E_PORT and the next port, so concurrent runs need values at least 2 apart.
export const WEB_PORT = Number(process.env.E2E_PORT || 8790);
export const API_PORT = WEB_PORT + 1;

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist', String(WEB_PORT));
export const RESULTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', String(WEB_PORT));
export const SCREENSHOTS_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

// The bundle calls this path, and each page forwards it to API_PORT. Keeping the port out of the
// bundle lets concurrent runs share Metro's cache.
export const API_PATH = '/api';
