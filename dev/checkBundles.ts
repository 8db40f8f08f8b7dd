/** Exports the production bundles, and fails if one is too large or holds a module from dev/. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 6_500_000;

execFileSync('npx', ['expo', 'export', '--source-maps'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://reva.example' },
});

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { size } = statSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);
  assert.ok(size <= MAX_BUNDLE_BYTES, `${bundlePath} exceeds ${MAX_BUNDLE_BYTES} bytes`);
  assert.ok(sources.includes('/index.ts'), 'The source map must list paths from the project root');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|__tests__)\//.test(source)),
    [],
  );
}
