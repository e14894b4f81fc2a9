import fc from 'fast-check';

import { addDays, toInstant } from '@/domain/dates';
import { DomainError } from '@/domain/errors/domain-error';
import {
  createCrewMember,
  createCustomer,
  createDocument,
  createProfile,
  createRuleContext,
  createTruck,
} from '@/test/helpers/factories';

import { NoTargetError, parametersArbitrary } from './operation-inputs';
import { OPERATIONS } from './operations';

export const FIRST_DATE = '2027-01-01';

const INITIAL_DOCUMENT = createDocument({
  profile: createProfile({ taxRatePct: 8.25 }),
  customers: [
    createCustomer({ id: 'customer-1' }),
    createCustomer({ id: 'customer-2', paymentTermsDays: 0 }),
    createCustomer({ id: 'customer-3', taxExempt: true, paymentTermsDays: 30 }),
  ],
  trucks: ['truck-1', 'truck-2'].map((id) => createTruck({ id })),
  crewMembers: ['crew-1', 'crew-2', 'crew-3'].map((id) => createCrewMember({ id })),
});

const WEIGHTED_NAMES = Object.entries(OPERATIONS).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);

const stepArbitrary = fc.record({
  name: fc.noBias(fc.constantFrom(...WEIGHTED_NAMES)),
  elapsedDayCount: fc.constantFrom(0, 0, 0, 1, 12),
  parameters: parametersArbitrary,
});

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 120, size: 'max' });

/** Applies the app's rules in order, and skips each step that its rule rejects. */
export function applySteps(steps) {
  const { createId } = createRuleContext();
  const appliedNames = [];
  let document = INITIAL_DOCUMENT;
  let today = FIRST_DATE;

  for (const { name, elapsedDayCount, parameters } of steps) {
    today = addDays(today, elapsedDayCount);
    const context = { now: toInstant(`${today}T12:00`), createId };
    const [, rule, createInput] = OPERATIONS[name];
    try {
      const nextDocument = rule(document, createInput(document, parameters, context), context);
      if (nextDocument !== document) appliedNames.push(name);
      document = nextDocument;
    } catch (error) {
      if (!(error instanceof DomainError || error instanceof NoTargetError)) throw error;
    }
  }
  return { document, today, appliedNames };
}
