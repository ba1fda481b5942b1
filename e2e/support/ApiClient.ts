import type { FetchArgs } from '@reduxjs/toolkit/query';

import { generateTotpCode, type DevAccount } from '../../dev/accounts';
import { api, type Session } from '../../src/api/generated';

type Endpoints = typeof api.endpoints;
type OperationName = keyof Endpoints;
type OperationTypes<Name extends OperationName> = Endpoints[Name]['Types'];

/** `enhanceEndpoints` is RTK Query's only public access to an endpoint's `query` function. */
function buildRequest(name: OperationName, argument: unknown): FetchArgs {
  let request: FetchArgs = { url: '' };
  api.enhanceEndpoints({
    endpoints: {
      [name]: (definition: { query: (queryArgument: unknown) => FetchArgs }) => {
        request = definition.query(argument);
      },
    },
  });
  return request;
}

/** Calls the operations of src/api/generated.ts without the app's store, outbox or cache. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Returns the response body, and throws unless the status is 2xx. */
  async call<Name extends OperationName>(
    name: Name,
    argument?: OperationTypes<Name>['QueryArg'],
  ): Promise<OperationTypes<Name>['ResultType']> {
    const response = await this.send(name, argument);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${name} returned ${response.status}: ${text}`);
    }
    return text === '' ? undefined : (JSON.parse(text) as unknown);
  }

  /** Returns the response whatever its status, for refusals and downloads. */
  send<Name extends OperationName>(
    name: Name,
    argument?: OperationTypes<Name>['QueryArg'],
  ): Promise<Response> {
    const request = buildRequest(name, argument);
    const url = new URL(request.url, this.baseUrl);
    for (const [key, value] of Object.entries(request.params ?? {})) {
      if (value !== undefined) {
        url.searchParams.set(key, String(value));
      }
    }
    return fetch(url, {
      method: request.method,
      body: JSON.stringify(request.body),
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
    });
  }
}

/** Signs in with the password and the current TOTP code, which then cannot be used again. */
export async function signIn(baseUrl: string, account: DevAccount): Promise<Session> {
  const { email, password, totp_secret: secret } = account;
  if (!secret) {
    throw new Error(`${email} has no totp_secret in dev/accounts.json`);
  }
  const grant = await new ApiClient(baseUrl).call('logIn', { loginInput: { email, password } });
  return new ApiClient(baseUrl, grant.token).call('verifyTotp', {
    totpInput: { code: generateTotpCode(secret) },
  });
}
