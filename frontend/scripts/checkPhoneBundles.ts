/** Fails if an exported phone bundle contains preview or test code, and prints each one's size. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');
const EXCLUDED_SOURCE_PATTERN = /^\/frontend\/(dev|test|e2e|bench)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  assert(sources.includes('/frontend/index.ts'), `${platform} source map lacks the phone entry`);
  assert.deepEqual(
    sources.filter((source) => EXCLUDED_SOURCE_PATTERN.test(source)),
    [],
  );

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(EXPORT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode and assets`);
}
