// Builds both release bundles into build/ and compiles them to Hermes bytecode.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const MAX_ANDROID_BYTECODE_BYTES = 4_000_000;

const runCommand = (command, args) =>
  execFileSync(command, args, { stdio: 'inherit' });

const formatSize = byteCount => `${byteCount.toLocaleString('en-US')} bytes`;

const assertReleaseSources = sourceMapPath => {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development files: ${forbiddenSources.join(', ')}`,
    );
  }
};

/** Returns the size of the bytecode in bytes. */
const buildBundle = platform => {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also pass unminified JavaScript to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertReleaseSources(`${bundlePath}.map`);
  runCommand(HERMESC, [
    '-O',
    '-emit-binary',
    '-output-source-map',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const bundleSize = fs.statSync(bundlePath).size;
  const bytecodeSize = fs.statSync(bytecodePath).size;
  console.log(
    `${platform}: JavaScript ${formatSize(bundleSize)}, bytecode ${formatSize(bytecodeSize)}`,
  );
  return bytecodeSize;
};

process.chdir(PROJECT_DIRECTORY);
const androidBytecodeSize = buildBundle('android');
buildBundle('ios');

if (androidBytecodeSize > MAX_ANDROID_BYTECODE_BYTES) {
  throw new Error(
    `Android bytecode must be at most ${formatSize(MAX_ANDROID_BYTECODE_BYTES)}, received ${formatSize(androidBytecodeSize)}`,
  );
}
