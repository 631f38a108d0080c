export const VIBRATION_MS = 600;
export const RING_EVERY_MS = 1500;
