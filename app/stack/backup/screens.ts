export const backupScreens = {};
