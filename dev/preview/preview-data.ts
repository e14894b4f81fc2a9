import { toInstant } from '@/domain/dates';

import { createSampleDocument } from '../sample-data';
import { DATA_SETS, type DataSetName } from './data-sets';
import { getPreviewTime, setPreviewTime, setSwitch, SWITCH_NAMES } from './preview-settings';

const DEFAULT_JOB_COUNT = 150;
const SAMPLE_SEED = 1;

/** Applies the parameters once and removes them from the URL, so that a reload keeps the data. */
export async function applyUrlParameters() {
  const parameters = new URLSearchParams(location.search);
  const data = parameters.get('data');
  const now = parameters.get('now');

  if (data) localStorage.clear();
  if (now) setPreviewTime(toInstant(now));
  if (data) {
    if (!(data in DATA_SETS))
      throw new Error(`data=${data} is not one of: ${Object.keys(DATA_SETS).join(', ')}`);
    const jobCount = Number(parameters.get('jobs') ?? DEFAULT_JOB_COUNT);
    await DATA_SETS[data as DataSetName](
      createSampleDocument({ jobCount, seed: SAMPLE_SEED, now: new Date(getPreviewTime()) }),
    );
  }
  for (const name of SWITCH_NAMES) {
    if (parameters.has(name)) setSwitch(name, parameters.get(name) !== 'false');
  }
  history.replaceState(null, '', location.pathname);
}
