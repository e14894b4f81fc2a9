import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Checks the output of `expo export --source-maps` in dist/.

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|bench)\//;

function checkBundle(platform: string): void {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${bundleDirectory} has no .hbc file`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(
      `the ${platform} source map lacks /app/App.tsx, so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`the ${platform} bytecode (${byteCount} bytes) exceeds ${MAX_BYTECODE_BYTES}`);
  }
  console.log(`${platform}: ${byteCount} bytes of bytecode from ${sources.length} modules`);
}

PLATFORMS.forEach(checkBundle);
