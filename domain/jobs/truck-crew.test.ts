import { createCrewMember, createDocument, createJob } from '@/test/helpers/factories';

import { getCrewForTruck } from './truck-crew';

const document = createDocument({
  crewMembers: ['crew-1', 'crew-2', 'crew-3'].map((id) => createCrewMember({ id })),
  jobs: [
    createJob({ truckId: 'truck-1', crewIds: ['crew-1'] }),
    createJob({ id: 'job-2', truckId: 'truck-2', crewIds: ['crew-2'] }),
  ],
});

test.each([
  ['fills an empty crew', 'truck-2', [], ['crew-2']],
  ['replaces the crew of the previous truck', 'truck-2', ['crew-1'], ['crew-2']],
  ['keeps a crew that the user selected', 'truck-2', ['crew-3'], ['crew-3']],
  ['keeps the crew when the truck has none', 'truck-3', ['crew-1'], ['crew-1']],
])('a change of truck %s', (_description, truckId, crewIds, expectedCrewIds) => {
  const input = { date: '2027-03-23', truckId, crewIds };

  expect(getCrewForTruck(document, input, 'truck-1')).toEqual(expectedCrewIds);
});
