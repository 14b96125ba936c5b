export const browserSharing = {};
