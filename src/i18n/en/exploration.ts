export const exploration = {};
