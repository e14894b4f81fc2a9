import { findRecord, type Identified } from '../records';

/** A truck or a crew member: a record that jobs are assigned to. */
export interface Resource extends Identified {
  name: string;
  active: boolean;
}

export type ResourceCollection = 'trucks' | 'crewMembers';

/** Orders `Truck 2` before `Truck 10`, which the faster sortByName does not. */
const nameCollator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

/** Active resources first, each group by name. */
export function sortResources<Item extends Resource>(resources: readonly Item[]): Item[] {
  return [...resources].sort(
    (left, right) =>
      Number(right.active) - Number(left.active) || nameCollator.compare(left.name, right.name),
  );
}

/** The active resources, followed by the inactive ones whose id is in assignedIds. */
export function getSelectableResources<Item extends Resource>(
  resources: readonly Item[],
  assignedIds: readonly (string | null)[],
): Item[] {
  return sortResources(resources.filter(({ id, active }) => active || assignedIds.includes(id)));
}

export function isResourceActive(resources: readonly Resource[], id: string | null): boolean {
  return findRecord(resources, id)?.active ?? false;
}

/** Null when none or several of resources are active. */
export function findOnlyActiveId(resources: readonly Resource[]): string | null {
  const [firstResource, secondResource] = resources.filter(({ active }) => active);
  return firstResource && !secondResource ? firstResource.id : null;
}

export function formatResourceName({ name, active }: Resource): string {
  return active ? name : `${name} (inactive)`;
}
