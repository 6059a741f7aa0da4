export const tripServices = {};
