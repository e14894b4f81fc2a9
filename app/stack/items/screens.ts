export const itemScreens = {};
