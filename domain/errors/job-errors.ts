export interface JobErrors {}
