import type { AppServices } from '../../src/services/AppServices';

export type NetworkFault =
  | 'dropped request'
  | 'lost response'
  | 'server error'
  | 'gateway error after commit'
  | 'login page';

/** Small pages make every first pull span many requests. */
const PAGE_SIZE = 6;

interface Exchange {
  url: URL;
  init: RequestInit;
  resolve(response: Response): void;
  reject(error: Error): void;
  /** Set once the request has had its effect and only the reply is outstanding. */
  reply?: Response | Error;
}

/** One phone's link. Nothing moves until the schedule delivers it, one direction at a time. */
export class SimulatedNetwork {
  private exchanges: Exchange[] = [];

  constructor(private readonly removesIdempotencyKeys: boolean) {}

  readonly fetch: AppServices['fetch'] = (input, init = {}) =>
    new Promise((resolve, reject) => {
      const exchange: Exchange = { url: new URL(input as string), init, resolve, reject };
      this.exchanges.push(exchange);
      init.signal?.addEventListener('abort', () => {
        this.exchanges = this.exchanges.filter(other => other !== exchange);
        reject(new Error('request aborted'));
      });
    });

  get isIdle(): boolean {
    return this.exchanges.length === 0;
  }

  /** Delivers the oldest request, subject to `fault`, or its reply. Returns a line for the trace. */
  async deliverNext(fault?: NetworkFault): Promise<string | undefined> {
    const [exchange] = this.exchanges;
    if (exchange && !exchange.reply) {
      const reply = (exchange.reply = await this.getReply(exchange, fault));
      const outcome = fault ?? (reply as Response).status;
      return `${exchange.init.method} ${exchange.url.pathname}: ${outcome}`;
    }
    this.exchanges.shift();
    if (exchange?.reply instanceof Error) {
      exchange.reject(exchange.reply);
    } else if (exchange?.reply) {
      exchange.resolve(exchange.reply);
    }
    return undefined;
  }

  private async getReply(exchange: Exchange, fault?: NetworkFault): Promise<Response | Error> {
    switch (fault) {
      case undefined:
        return this.sendToServer(exchange);
      case 'dropped request':
        return new Error(fault);
      case 'lost response':
        await this.sendToServer(exchange);
        return new Error(fault);
      case 'server error':
        return Response.json({ status: 503, code: 'database_unavailable' }, { status: 503 });
      case 'gateway error after commit':
        await this.sendToServer(exchange);
        return new Response('<h1>504 Gateway Time-out</h1>', { status: 504 });
      case 'login page':
        return new Response('<h1>Welcome to the site office Wi-Fi</h1>');
    }
  }

  private async sendToServer({ url, init }: Exchange): Promise<Response> {
    const headers = new Headers(init.headers);
    if (this.removesIdempotencyKeys) {
      headers.delete('Idempotency-Key');
    }
    if (url.pathname === '/sync/changes') {
      url.searchParams.set('limit', String(PAGE_SIZE));
    }
    const response = await fetch(url, { method: init.method, body: init.body, headers });
    const text = await response.text();
    if (response.status >= 500) {
      throw new Error(`${init.method} ${url.pathname} returned ${response.status}: ${text}`);
    }
    return new Response(text || null, response);
  }
}
