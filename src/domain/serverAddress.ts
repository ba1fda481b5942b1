import { z } from 'zod';

// React Native's URL class does not validate, so the accepted form is spelled out.
const ADDRESS_PATTERN =
  /^(https?:\/\/)?([a-z0-9][a-z0-9._-]*|\[[0-9a-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** Returns the address as a base URL without a trailing slash. The scheme defaults to https. */
function toServerUrl(address: string): string {
  const [, scheme = 'https://', host, port = '', path = ''] = ADDRESS_PATTERN.exec(address) ?? [];
  return `${scheme}${host}${port}`.toLowerCase() + path.replace(/\/+$/, '');
}

export function createServerAddressSchema(isHttpAllowed: boolean) {
  return z
    .string()
    .trim()
    .regex(ADDRESS_PATTERN, 'Enter an address such as ops.example.com')
    .transform(toServerUrl)
    .refine(
      url => isHttpAllowed || url.startsWith('https://'),
      'Use an https address, so that your data is encrypted',
    );
}
