export const shopSetup = {};
