export const surprise = {};
