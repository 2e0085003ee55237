import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../../dev/expoCli';

// A source map names each module by its path from the project root, with a leading slash.
const ENTRY_MODULE = '/index.ts';
const DEVELOPMENT_MODULE = /^\/(dev|test|benchmarks)\//;

// The Hermes compiler's only Linux build is for x64.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** One platform's part of `metadata.json`. Its paths are relative to the output directory. */
interface ExportedFiles {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(outputDirectory: string, platform: string, files: ExportedFiles): void {
  const bundlePath = path.join(outputDirectory, files.bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert.ok(sources.includes(ENTRY_MODULE), `The ${platform} source map lacks ${ENTRY_MODULE}`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE.test(source)),
    [],
    `The ${platform} bundle contains modules from dev/, test/ or benchmarks/`,
  );

  const assetPaths = [
    ...new Set(files.assets.map((asset) => path.join(outputDirectory, asset.path))),
  ];
  const format = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${formatTotalSize([bundlePath])} of ${format} from ${sources.length} modules, ` +
      `${formatTotalSize(assetPaths)} in ${assetPaths.length} assets`,
  );
}

/** Exports the shipped entry for both platforms, which lists every asset, and checks each bundle. */
export async function checkBundles(
  outputDirectory: string,
  buildSettings: Record<string, string>,
): Promise<void> {
  const cliArguments = ['export', '--source-maps', '--output-dir', outputDirectory];
  if (!HAS_HERMES_COMPILER) cliArguments.push('--no-bytecode');
  await runExpo(cliArguments, buildSettings);

  const { fileMetadata } = readJson<{ fileMetadata: Record<'ios' | 'android', ExportedFiles> }>(
    path.join(outputDirectory, 'metadata.json'),
  );
  checkBundle(outputDirectory, 'iOS', fileMetadata.ios);
  checkBundle(outputDirectory, 'Android', fileMetadata.android);
}
