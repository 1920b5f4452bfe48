// Runs the steps of a native build that need no SDK: autolinking and codegen.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const PLATFORMS = ['android', 'ios'];
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_DIRECTORY = 'build/codegen';

const runReactNative = args =>
  execFileSync(process.execPath, [REACT_NATIVE_CLI, ...args], {
    encoding: 'utf8',
  });

const hasNativeCode = packageName =>
  fs
    .readdirSync(path.join('node_modules', packageName))
    .some(name => name === 'android' || name.endsWith('.podspec'));

const getCodegenName = packageName => {
  const manifestPath = path.join('node_modules', packageName, 'package.json');
  return JSON.parse(fs.readFileSync(manifestPath, 'utf8')).codegenConfig?.name;
};

const checkAutolinking = (platform, packageNames) => {
  const config = JSON.parse(runReactNative(['config', '--platform', platform]));
  const unlinkedNames = packageNames.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedNames.length > 0) {
    throw new Error(
      `Autolinking for ${platform} omits ${unlinkedNames.join(', ')}`,
    );
  }
  console.log(`${platform}: ${packageNames.length} libraries autolinked`);
};

const checkCodegen = (platform, packageNames) => {
  const outputDirectory = path.resolve(CODEGEN_DIRECTORY, platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  runReactNative([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    outputDirectory,
  ]);

  const outputPaths = fs.readdirSync(outputDirectory, { recursive: true });
  const codegenNames = packageNames.map(getCodegenName).filter(Boolean);
  const missingNames = codegenNames.filter(
    name => !outputPaths.some(outputPath => outputPath.includes(name)),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Codegen for ${platform} wrote no files for ${missingNames.join(', ')}`,
    );
  }
  console.log(`${platform}: ${codegenNames.length} codegen specs generated`);
};

process.chdir(path.join(__dirname, '..'));
const nativePackageNames = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);

for (const platform of PLATFORMS) {
  checkAutolinking(platform, nativePackageNames);
  checkCodegen(platform, nativePackageNames);
}
