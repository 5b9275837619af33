import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BYTECODE_BYTES = 5_000_000;
const MOBILE_DIRECTORY = path.dirname(__dirname);
const DEV_DIRECTORY = path.resolve(MOBILE_DIRECTORY, '../dev');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, '.cache/bundles');
const REACT_NATIVE_MANIFEST_PATH = require.resolve('react-native/package.json');
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Resolves the compiler from React Native, which pins the version that matches its runtime. */
const resolveHermesc = (): string => {
  const binaryPath = HERMESC_PATHS[process.platform];
  if (!binaryPath) throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  const manifestPath = createRequire(REACT_NATIVE_MANIFEST_PATH).resolve('hermes-compiler/package.json');
  return path.join(path.dirname(manifestPath), 'hermesc', binaryPath);
};

/** Passes the options that the Gradle and Xcode release builds pass. */
const buildBundle = (platform: string, bundlePath: string, sourceMapPath: string): void => {
  execFileSync(
    process.execPath,
    [
      path.join(path.dirname(REACT_NATIVE_MANIFEST_PATH), 'cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, API_BASE_URL: 'https://lucerna.example.org' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
};

/** `-output-source-map` moves the debug information out of the bytecode, as in both release builds. */
const compileBytecode = (bundlePath: string, bytecodePath: string): void => {
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  const hermescArguments = [...flags, '-out', bytecodePath, bundlePath];
  // The only Linux build of hermesc is a static x86-64 binary.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    execFileSync('qemu-x86_64', [resolveHermesc(), ...hermescArguments], { stdio: 'inherit' });
  } else {
    execFileSync(resolveHermesc(), hermescArguments, { stdio: 'inherit' });
  }
};

const listDevSources = (sourceMapPath: string): string[] => {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.filter((source) =>
    path.resolve(MOBILE_DIRECTORY, source).startsWith(DEV_DIRECTORY + path.sep),
  );
};

const reportFailure = (message: string): void => {
  console.error(message);
  process.exitCode = 1;
};

const checkBundle = (platform: string): void => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath, sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);

  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    reportFailure(`${platform}: bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${byteCount}`);
  }
  for (const source of listDevSources(sourceMapPath)) {
    reportFailure(`${platform}: the bundle must contain no file from dev/, found ${source}`);
  }
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(checkBundle);
