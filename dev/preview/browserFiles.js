export const browserFiles = {};
