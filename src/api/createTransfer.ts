import type { TransferResponse } from '../services/FileTransfer';
import { ApiException, parseErrorResponse } from './apiError';
import type { ApiConnection } from './sendRequest';

/** Authorizes a file upload or download, and converts its failures as `sendRequest` does. */
export function createTransfer({ connection }: { connection: ApiConnection }, path: string) {
  const token = connection.getToken() ?? '';
  return {
    request: {
      url: connection.getServerUrl() + path,
      headers: { Authorization: `Bearer ${token}` },
    },
    throwNetworkError: (error: unknown): never => {
      throw new ApiException({ kind: 'network' }, `transfer ${path}: ${String(error)}`);
    },
    throwResponseError: ({ status, body }: TransferResponse): never => {
      const error = parseErrorResponse(status, body);
      if (status === 401 && error.kind === 'problem') {
        connection.handleUnauthorized(token);
      }
      throw new ApiException(error, `transfer ${path}: status ${status}`);
    },
  };
}
