import {
  createCrewMember,
  createDocument,
  createJob,
  createRuleContext,
  createTruck,
} from '@/test/helpers/factories';

import { getNewTruckInput, saveCrewMember, saveTruck, setResourceActive } from './fleet-rules';

const context = createRuleContext();

test('adds one active truck when the same input is saved twice', () => {
  const input = { ...getNewTruckInput('truck-1'), name: 'Truck 1' };

  const { trucks } = saveTruck(saveTruck(createDocument(), input, context), input, context);

  expect(trucks).toMatchObject([{ name: 'Truck 1', active: true }]);
});

test('keeps an edited crew member inactive', () => {
  const document = createDocument({ crewMembers: [createCrewMember({ active: false })] });

  const { crewMembers } = saveCrewMember(
    document,
    { id: 'crew-1', name: 'Marc', role: '', phone: '' },
    context,
  );

  expect(crewMembers).toMatchObject([{ name: 'Marc', active: false }]);
});

test('leaves jobs unchanged when their truck is deactivated', () => {
  const document = createDocument({
    trucks: [createTruck()],
    jobs: [createJob({ truckId: 'truck-1' })],
  });

  const nextDocument = setResourceActive(
    document,
    { collection: 'trucks', id: 'truck-1', active: false },
    context,
  );

  expect(nextDocument.trucks[0].active).toBe(false);
  expect(nextDocument.jobs).toBe(document.jobs);
});
