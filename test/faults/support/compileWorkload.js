import fs from 'node:fs';
import path from 'node:path';
import { transformFileSync } from '@babel/core';
import { createTemporaryPath } from '../../support/temporaryPath';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const ENTRY_PATH = 'test/faults/support/workloadProcess.js';
const RELATIVE_REQUIRE = /require\("(\.[^"]+)"\)/g;

/**
 * Compiles workloadProcess.js and its imports once, because loading Babel in
 * each child process would take most of the test's time. Returns its path.
 */
export const compileWorkload = () => {
  const outputDirectory = createTemporaryPath('workload');
  const modulePaths = new Set([ENTRY_PATH]);
  for (const modulePath of modulePaths) {
    const { code } = transformFileSync(path.join(ROOT_DIRECTORY, modulePath), {
      configFile: false,
      presets: ['module:@react-native/babel-preset'],
    });
    const outputPath = path.join(outputDirectory, modulePath);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    fs.writeFileSync(outputPath, code);
    for (const [, specifier] of code.matchAll(RELATIVE_REQUIRE)) {
      modulePaths.add(path.join(path.dirname(modulePath), `${specifier}.js`));
    }
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  return path.join(outputDirectory, ENTRY_PATH);
};
