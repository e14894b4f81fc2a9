import type { NoDetails } from './common-errors';

export interface BackupErrors {
  newerVersion: NoDetails;
}
