import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';
import type { QueryResultRow } from 'pg';
import { preview, type PreviewServer } from 'vite';

import type { DevAccount } from '../../dev/accounts';
import { createServerProxy, PREVIEW_BASE_PATH } from '../../dev/serverProxy.mts';
import { getDatabaseUrl, queryDatabase } from '../../scripts/postgres';
import type { Session, User } from '../../src/api/generated';
import { ApiClient } from './ApiClient';
import {
  DEV_SERVER_BINARY,
  MEDIA_DIRECTORY,
  PREVIEW_BUILD_DIRECTORY,
  SERVER_DIRECTORY,
} from './paths';
import { readSeedState } from './seedState';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 90_000;

export interface ServerOptions {
  databaseName: string;
  /** Defaults to the dev server. `buildGoPackage` builds another. */
  binaryPath?: string;
  args?: string[];
  /** Added to DATABASE_URL, LISTEN_ADDRESS and MEDIA_STORE. */
  env?: Record<string, string>;
}

/** A Go server process, and a preview build that proxies to it, each on a free port. */
export class TestServer {
  /** The process's stdout and stderr, which include the mail that the dev server logs. */
  log = '';
  private process?: ChildProcess;

  private constructor(
    private readonly options: ServerOptions,
    private readonly previewServer: PreviewServer,
    /** The Go server's own address. */
    readonly url: string,
    /** The preview's origin, which is the server address that a phone uses. */
    readonly previewOrigin: string,
  ) {}

  static async launch(options: ServerOptions): Promise<TestServer> {
    const url = `http://${HOST}:${await getPort({ host: HOST })}`;
    const previewPort = await getPort({ host: HOST });
    const previewServer = await preview({
      configFile: false,
      logLevel: 'silent',
      base: PREVIEW_BASE_PATH,
      build: { outDir: PREVIEW_BUILD_DIRECTORY },
      preview: { host: HOST, port: previewPort, strictPort: true, proxy: createServerProxy(url) },
    });
    const server = new TestServer(options, previewServer, url, `http://${HOST}:${previewPort}`);
    try {
      await server.start();
    } catch (error) {
      await server.close();
      throw error;
    }
    return server;
  }

  get databaseName(): string {
    return this.options.databaseName;
  }

  /** Starts the Go process and waits for /healthz. After `stop`, it reuses the port and database. */
  async start(): Promise<void> {
    const { binaryPath = DEV_SERVER_BINARY, args = [], env } = this.options;
    const child = spawn(binaryPath, args, {
      cwd: SERVER_DIRECTORY,
      env: {
        ...process.env,
        DATABASE_URL: getDatabaseUrl(this.databaseName),
        LISTEN_ADDRESS: new URL(this.url).host,
        MEDIA_STORE: path.join(MEDIA_DIRECTORY, this.databaseName),
        ...env,
      },
    });
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => (this.log += text));
    }
    await once(child, 'spawn');
    this.process = child.on('close', () => (this.process = undefined));

    await expect
      .poll(async () => !this.process || this.isHealthy(), {
        message: `${binaryPath} should answer GET /healthz`,
        intervals: [20],
        timeout: STARTUP_TIMEOUT_MS,
      })
      .toBe(true);
    if (!this.process) {
      throw new Error(`${binaryPath} exited with code ${child.exitCode}:\n${this.log}`);
    }
  }

  /** Stops the Go process and leaves the preview running. SIGKILL simulates a crash. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.process) {
      const closed = once(this.process, 'close');
      this.process.kill(signal);
      await closed;
    }
  }

  async close(): Promise<void> {
    await Promise.all([this.stop('SIGKILL'), this.previewServer.close()]);
  }

  query<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]> {
    return queryDatabase<Row>(this.databaseName, sql, parameters);
  }

  /** Returns the session that the global setup created for `account` in the seeded database. */
  getSession(account: DevAccount): Session {
    const session = readSeedState().sessionsByEmail[account.email];
    if (!session) {
      throw new Error(`${account.email} has no seeded session because it is not enrolled`);
    }
    // The app derives its clock offset from `server_time`.
    return { ...session, server_time: new Date().toISOString() };
  }

  getUser(account: DevAccount): User {
    return this.getSession(account).user;
  }

  getClient(account: DevAccount): ApiClient {
    return new ApiClient(this.url, this.getSession(account).token);
  }

  private isHealthy(): Promise<boolean> {
    return fetch(`${this.url}/healthz`).then(
      response => response.ok,
      () => false,
    );
  }
}
