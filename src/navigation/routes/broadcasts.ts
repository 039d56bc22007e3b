export const broadcastModules = {};
export const broadcastScreens = {};
