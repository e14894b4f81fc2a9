export interface BackupErrors {}
