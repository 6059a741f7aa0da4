export const mediaServices = {};
