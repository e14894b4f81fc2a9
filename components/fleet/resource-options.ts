import { formatResourceName, type Resource, sortResources } from '@/domain/fleet/resources';

/** The options of a filter by truck or crew member. The first one, null, matches every record. */
export function getResourceOptions(allLabel: string, resources: readonly Resource[]) {
  const options = sortResources(resources).map((resource) => ({
    value: resource.id,
    label: formatResourceName(resource),
  }));
  return [{ value: null, label: allLabel }, ...options];
}
