import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() =>
  directories.forEach(directory => fs.rmSync(directory, { recursive: true })),
);

/** Returns a path in a new directory that is removed after the last test. */
export const createTemporaryPath = name => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tendling-'));
  directories.push(directory);
  return path.join(directory, name);
};
