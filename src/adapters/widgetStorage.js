export const widgetStorage = {};
