export const peopleModules = {};
export const peopleScreens = {};
