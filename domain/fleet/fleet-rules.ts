import type * as z from 'zod';

import { findRecord, updateRecord, upsertRecord } from '../records';
import type { Rule } from '../rule';
import { crewMemberSchema, truckSchema } from '../schemas/fleet';
import type { Resource, ResourceCollection } from './resources';

export const truckInputSchema = truckSchema.omit({ active: true });
type TruckInput = z.infer<typeof truckInputSchema>;

export const crewMemberInputSchema = crewMemberSchema.omit({ active: true });
type CrewMemberInput = z.infer<typeof crewMemberInputSchema>;

export function getNewTruckInput(id: string): TruckInput {
  return {
    id,
    name: '',
    plate: '',
    capacityYd3: 0,
    registrationDueDate: null,
    insuranceDueDate: null,
  };
}

export function getNewCrewMemberInput(id: string): CrewMemberInput {
  return { id, name: '', role: '', phone: '' };
}

export const saveTruck: Rule<TruckInput> = (document, input) => {
  const truck = { active: true, ...findRecord(document.trucks, input.id), ...input };
  return { ...document, trucks: upsertRecord(document.trucks, truck) };
};

export const saveCrewMember: Rule<CrewMemberInput> = (document, input) => {
  const crewMember = { active: true, ...findRecord(document.crewMembers, input.id), ...input };
  return { ...document, crewMembers: upsertRecord(document.crewMembers, crewMember) };
};

interface ActivationChange {
  collection: ResourceCollection;
  id: string;
  active: boolean;
}

/** Jobs keep their assignments. */
export const setResourceActive: Rule<ActivationChange> = (
  document,
  { collection, id, active },
) => ({
  ...document,
  [collection]: updateRecord<Resource>(document[collection], id, { active }),
});
