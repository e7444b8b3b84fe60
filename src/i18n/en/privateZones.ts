export const privateZones = {};
