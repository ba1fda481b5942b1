import type { TransferResponse } from '../services/FileTransfer';

type ProgressListener = (byteCount: number, totalByteCount: number) => void;

/** A request in flight, which a test completes. */
interface FakeRequest {
  headers: Record<string, string>;
  body?: string;
  reportProgress?: ProgressListener;
  respond(response: TransferResponse): void;
  fail(error: Error): void;
}

/** The part of react-native-blob-util that the adapters use, as strict as the stricter platform. */
export class FakeBlobUtil {
  readonly files = new Map<string, string>();
  readonly directories = new Set<string>();
  lastRequest: FakeRequest | undefined;

  readonly fs = {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async (path: string) => this.files.has(path) || this.isDirectory(path),
    isDir: async (path: string) => this.isDirectory(path),
    ls: async (path: string) => this.listPaths(path).map(child => child.slice(path.length + 1)),
    stat: async (path: string) => ({ size: this.readFile(path).length }),
    readFile: async (path: string) => this.readFile(path),
    writeFile: async (path: string, data: string) => void this.files.set(path, data),
    appendFile: async (path: string, data: string, encoding: string) => {
      this.files.set(path, this.readFile(path) + (encoding === 'uri' ? this.readFile(data) : data));
    },
    unlink: async (path: string) => {
      [path, ...this.listPaths(path)].forEach(filePath => this.files.delete(filePath));
    },
    mkdir: async (path: string) => {
      if (this.isDirectory(path)) {
        throw new Error(`directory ${path} already exists`);
      }
      this.directories.add(path);
    },
    mv: async (sourcePath: string, path: string) => {
      if (this.files.has(path) || !this.isDirectory(path.slice(0, path.lastIndexOf('/')))) {
        throw new Error(`destination ${path} exists, or its directory does not`);
      }
      this.files.set(path, this.readFile(sourcePath));
      this.files.delete(sourcePath);
    },
  };

  readonly wrap = (path: string) => path;

  readonly config = ({ path }: { path?: string }) => ({
    fetch: (_method: string, _url: string, headers: FakeRequest['headers'], bodyPath?: string) =>
      this.startRequest({ headers, body: bodyPath && this.readFile(bodyPath) }, path),
  });

  private startRequest(request: Pick<FakeRequest, 'headers' | 'body'>, responsePath?: string) {
    const result = new Promise((resolve, reject) => {
      const respond = ({ status, body }: TransferResponse) => {
        if (responsePath) {
          this.files.set(responsePath, body);
        }
        resolve({ info: () => ({ status }), text: () => body });
      };
      this.lastRequest = { ...request, respond, fail: reject };
    });
    const setProgressListener = (reportProgress: ProgressListener) => {
      Object.assign(this.lastRequest ?? {}, { reportProgress });
      return result;
    };
    return Object.assign(result, {
      progress: setProgressListener,
      uploadProgress: setProgressListener,
      cancel: () => this.lastRequest?.fail(new Error('canceled')),
    });
  }

  private readFile(path: string): string {
    const content = this.files.get(path);
    if (content === undefined) {
      throw new Error(`file ${path} does not exist`);
    }
    return content;
  }

  private listPaths(directory: string): string[] {
    return [...this.files.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  private isDirectory(path: string): boolean {
    return [...this.directories].some(directory => `${directory}/`.startsWith(`${path}/`));
  }
}
