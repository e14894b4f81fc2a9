import { createDocument, createJob, createRuleContext } from '@/test/helpers/factories';

import { stepJobDuration } from './job-duration';

test.each([
  [120, 1, 135],
  [120, -1, 105],
  [15, -1, 15],
  [1440, 1, 1440],
])('%i minutes stepped by %i gives %i', (durationMin, direction, expectedDurationMin) => {
  const document = createDocument({ jobs: [createJob({ durationMin })] });

  const { jobs } = stepJobDuration(document, { jobId: 'job-1', direction }, createRuleContext());

  expect(jobs[0].durationMin).toBe(expectedDurationMin);
});
