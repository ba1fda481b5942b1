import type { Problem } from '../api/generated';
import type { AppServices } from '../services/AppServices';

export interface FakeRequest {
  method: string;
  path: string;
  /** The method and the path: `GET /history`. */
  route: string;
  params: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
  signal?: AbortSignal;
}

/** Returns a JSON body, a `Response`, undefined for a 204, or a promise of one of them. */
export type Responder = (request: FakeRequest) => unknown;

export function createProblemResponse(problem: Pick<Problem, 'status'> & Partial<Problem>) {
  const body: Problem = { type: 'about:blank', title: 'Error', code: 'error', ...problem };
  return new Response(JSON.stringify(body), { status: problem.status });
}

/** Never answers, like a link that drops every packet. */
export function waitForAbort({ signal }: Pick<FakeRequest, 'signal'>): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new Error('request aborted'))),
  );
}

function parseRequest(input: RequestInfo, init: RequestInit = {}): FakeRequest {
  const { pathname, searchParams } = new URL(typeof input === 'string' ? input : input.url);
  const { method = 'GET' } = init;
  return {
    method,
    path: pathname,
    route: `${method} ${pathname}`,
    params: Object.fromEntries(searchParams),
    headers: init.headers as Record<string, string>,
    body: typeof init.body === 'string' ? JSON.parse(init.body) : undefined,
    signal: init.signal ?? undefined,
  };
}

/** A scripted API. A request that no route matches fails as a network error. */
export class FakeApiServer {
  readonly requests: FakeRequest[] = [];
  private readonly routes: { pattern: RegExp; responder: Responder }[] = [];

  readonly fetch: AppServices['fetch'] = async (input, init) => {
    const request = parseRequest(input, init);
    this.requests.push(request);
    const route = this.routes.find(({ pattern }) => pattern.test(request.route));
    if (!route) {
      throw new TypeError(`no response is set for ${request.route}`);
    }
    const result = await route.responder(request);
    return result instanceof Response
      ? result
      : new Response(JSON.stringify(result), { status: result === undefined ? 204 : 200 });
  };

  /** In `route`, `*` matches any text. A later call takes precedence over an earlier one. */
  respond(route: string, response?: Responder | object | null): void {
    this.routes.unshift(this.createRoute(route, response));
  }

  /** Like `respond`, but every other route takes precedence. */
  respondByDefault(route: string, response: Responder | object): void {
    this.routes.push(this.createRoute(route, response));
  }

  refuse(route: string, problem: Parameters<typeof createProblemResponse>[0]): void {
    this.respond(route, () => createProblemResponse(problem));
  }

  listRequests(route: string): FakeRequest[] {
    const { pattern } = this.createRoute(route);
    return this.requests.filter(request => pattern.test(request.route));
  }

  private createRoute(route: string, response?: Responder | object | null) {
    return {
      pattern: new RegExp(`^${route.replaceAll('*', '.*')}$`),
      responder:
        typeof response === 'function' ? (response as Responder) : () => response ?? undefined,
    };
  }
}
