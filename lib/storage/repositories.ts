import type { Services } from '@/services/services';

import { createDocumentCopies } from './document-copies';
import { createDocumentStorage } from './document-storage';

/** Every location that holds a whole document. */
export function createRepositories(services: Services) {
  return {
    storage: createDocumentStorage(services.keyValueStore),
    snapshots: createDocumentCopies(services, 'snapshot'),
    undoCopies: createDocumentCopies(services, 'undo'),
  };
}

export type Repositories = ReturnType<typeof createRepositories>;
