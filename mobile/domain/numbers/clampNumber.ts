export const clampNumber = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max)
