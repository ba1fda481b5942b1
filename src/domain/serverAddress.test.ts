import { createServerAddressSchema } from './serverAddress';

const releaseSchema = createServerAddressSchema(false);

it.each([
  ['ops.example.com', 'https://ops.example.com'],
  [' HTTPS://Ops.Example.com/ ', 'https://ops.example.com'],
  ['10.0.0.5:8443/Uptower/', 'https://10.0.0.5:8443/Uptower'],
  ['[fd00::5]:8443', 'https://[fd00::5]:8443'],
])('normalises "%s"', (address, expectedUrl) => {
  expect(releaseSchema.parse(address)).toBe(expectedUrl);
});

it.each(['', 'https://', 'ops example.com', 'ftp://ops.example.com', 'name@example.com'])(
  'rejects "%s"',
  address => {
    expect(releaseSchema.safeParse(address).success).toBe(false);
  },
);

it('accepts http only when the build allows it', () => {
  expect(releaseSchema.safeParse('HTTP://localhost:8080').success).toBe(false);
  expect(createServerAddressSchema(true).parse('http://localhost:8080')).toBe(
    'http://localhost:8080',
  );
});
