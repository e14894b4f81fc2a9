export interface FleetErrors {}
