import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { BINARY_DIRECTORY, SERVER_DIRECTORY } from './paths';

/** Builds a main package of server/, such as "./cmd/uptower", and returns the binary's path. */
export async function buildGoPackage(packagePath: string): Promise<string> {
  const binaryPath = path.join(BINARY_DIRECTORY, path.basename(packagePath));
  // Without VCS stamping, a commit that changes no Go file does not relink the binary.
  await promisify(execFile)(
    'go',
    ['build', '-buildvcs=false', '-ldflags=-w', '-o', binaryPath, packagePath],
    {
      cwd: SERVER_DIRECTORY,
    },
  );
  return binaryPath;
}
