export const roundToTenth = (value) => Math.floor(value * 10 + 0.5) / 10;

export const roundToHundredth = (value) => Math.floor(value * 100 + 0.5) / 100;
