export const pricingScreens = {};
