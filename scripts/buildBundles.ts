import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { FRONTEND_DIRECTORY, runExpo } from './runExpo';

const DEVELOPMENT_SOURCE_PATTERN =
  /^[./]*(dev|e2e|benchmarks|frontend\/test)\/|\.test\.tsx?$/;
const FONT_PATTERN = /\.(ttf|otf)$/;

const APP_FONTS = [
  'Ionicons.ttf',
  'Manrope_500Medium.ttf',
  'Manrope_600SemiBold.ttf',
  'Manrope_700Bold.ttf',
  'Manrope_800ExtraBold.ttf',
];
const FONTS_BY_PLATFORM = {
  ios: APP_FONTS,
  // expo-router imports this font for its native tabs; see docs/performance.md.
  android: [...APP_FONTS, 'MaterialSymbols_400Regular.ttf'],
};

interface Bundle {
  sizeBytes: number;
  /** The paths of its modules and assets, from the repository root. */
  sources: string[];
}

function readBundle(platform: string): Bundle {
  const outputDirectory = path.join(FRONTEND_DIRECTORY, 'dist');
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  ) as { fileMetadata: Record<string, { bundle: string }> };
  const metadata = fileMetadata[platform];
  assert(metadata, `The export has no ${platform} bundle`);

  const bundlePath = path.join(outputDirectory, metadata.bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  return { sizeBytes: statSync(bundlePath).size, sources };
}

function assertProductionSources(platform: string, { sources }: Bundle): void {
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
  assert(
    !sources.some((source) => source.includes('/zod/v4/locales/')),
    `The ${platform} bundle contains every zod locale: import from "zod/v3", not "zod"`,
  );
}

function listFonts({ sources }: Bundle): string[] {
  return sources
    .filter((source) => FONT_PATTERN.test(source))
    .map((source) => path.basename(source))
    .sort();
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

for (const [platform, expectedFonts] of Object.entries(FONTS_BY_PLATFORM)) {
  const bundle = readBundle(platform);
  assertProductionSources(platform, bundle);
  const fonts = listFonts(bundle);
  assert.deepEqual(
    fonts,
    expectedFonts,
    `The ${platform} bundle has the fonts ${fonts.join(', ')}; expected ${expectedFonts.join(', ')}`,
  );
  console.log(
    `${platform}: ${Math.round(bundle.sizeBytes / 1000)} kB, ${fonts.length} fonts, ${bundle.sources.length} source files, none from dev/`,
  );
}
