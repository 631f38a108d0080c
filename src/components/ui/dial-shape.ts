export const DIAL_SIZE = 136;
export const DIAL_MOVE_MS = 400;

const STROKE = 9;
const RADIUS = (DIAL_SIZE - STROKE) / 2;

export const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
export const TRACK = { cx: DIAL_SIZE / 2, cy: DIAL_SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
export const ARC = { ...TRACK, strokeDasharray: CIRCUMFERENCE, strokeLinecap: 'round' } as const;
