export const screens = [];

export const unpairedScreens = [];
