import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { FRONTEND_DIRECTORY, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^[./]*(dev|e2e|benchmarks|frontend\/test)\/|\.test\.tsx?$/;

function listBundleSources(platform: string): string[] {
  const bundleDirectory = path.join(
    FRONTEND_DIRECTORY,
    'dist/_expo/static/js',
    platform,
  );
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(
        path.join(bundleDirectory, fileName),
        'utf8',
      );
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

console.log(
  runExpo([
    'export',
    '--source-maps',
    // The Hermes compiler has no Linux build for Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64'
      ? ['--no-bytecode']
      : []),
  ]),
);

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  assert(
    sources.includes('/frontend/index.tsx'),
    `The ${platform} source map lacks the production entry`,
  );
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle contains ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} source files, none from dev/`);
}
