/** Fails if the source maps of the exported iOS and Android bundles name development code. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');
const PLATFORMS = ['ios', 'android'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|bench|integration|src\/testing|src\/.*__tests__)\//;
/** Its presence shows that the paths have the form that the pattern expects. */
const PRODUCTION_ENTRY = '/index.ts';

type Platform = (typeof PLATFORMS)[number];

function readExportedJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function listSources(platform: Platform): string[] {
  const { fileMetadata } = readExportedJson<{ fileMetadata: Record<Platform, { bundle: string }> }>(
    'metadata.json',
  );
  return readExportedJson<{ sources: string[] }>(`${fileMetadata[platform].bundle}.map`).sources;
}

for (const platform of PLATFORMS) {
  const sources = listSources(platform);
  if (!sources.includes(PRODUCTION_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${PRODUCTION_ENTRY}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: none of ${sources.length} source files is development code`);
}
