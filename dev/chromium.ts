import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const pathsOnSearchPath = EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true }));
  const chromiumPath = process.env.CHROMIUM_PATH ?? pathsOnSearchPath.find(Boolean);
  if (!chromiumPath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return chromiumPath;
}
