export const eventModules = {};
export const eventScreens = {};
