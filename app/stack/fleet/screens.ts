export const fleetScreens = {};
