import { JOB_SCENES } from './job-scenes';
import { MONEY_SCENES } from './money-scenes';
import { PDF_SCENES } from './pdf-scenes';
import { QUOTE_SCENES } from './quote-scenes';
import { SETTINGS_SCENES } from './settings-scenes';
import { STATE_SCENES } from './state-scenes';
import { TAB_SCENES } from './tab-scenes';

/** Every screen, sheet and state. Screenshots, the accessibility test and benchmarks read it. */
export const SCENES = [
  ...TAB_SCENES,
  ...JOB_SCENES,
  ...QUOTE_SCENES,
  ...MONEY_SCENES,
  ...PDF_SCENES,
  ...SETTINGS_SCENES,
  ...STATE_SCENES,
];
