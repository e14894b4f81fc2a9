export interface ProfileErrors {}
