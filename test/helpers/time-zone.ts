import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of process.env. Node watches TZ only on the original.
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Zones on both sides of UTC, with and without daylight saving. */
export const TIME_ZONES = ['America/Los_Angeles', 'UTC', 'Asia/Kolkata', 'Pacific/Auckland'];

/** Changes the local time zone of Date and Intl until the end of the current test. */
export function setTimeZone(timeZone: string) {
  hostEnvironment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
