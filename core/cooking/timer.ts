import * as z from 'zod';

import { MAX_TIMER_MINUTES } from '../recipe/vocabulary';

/** A running timer whose end has passed is ringing; it becomes `finished` when the cook dismisses it. */
export const timerSchema = z.object({
  stepIndex: z.int().min(0),
  totalSec: z.int().positive(),
  endsAt: z.iso.datetime().nullable(),
  remainingSec: z.int().min(0),
  state: z.enum(['idle', 'running', 'paused', 'finished']),
});
export type Timer = z.infer<typeof timerSchema>;

export type TimerAction = 'start' | 'pause' | 'reset' | 'add-minute' | 'dismiss';

export function idleTimer(stepIndex: number, totalSec: number): Timer {
  return { stepIndex, totalSec, endsAt: null, remainingSec: totalSec, state: 'idle' };
}

/** When a running timer ends, in epoch milliseconds. */
export function endOf(timer: Timer): number | null {
  return timer.state === 'running' && timer.endsAt ? Date.parse(timer.endsAt) : null;
}

export function secondsLeft(timer: Timer, now: number): number {
  const end = endOf(timer);
  return end === null ? timer.remainingSec : Math.max(0, Math.ceil((end - now) / 1000));
}

export function isRinging(timer: Timer, now: number): boolean {
  return (endOf(timer) ?? Infinity) <= now;
}

export function isInUse(timer: Timer): boolean {
  return timer.state === 'running' || timer.state === 'paused';
}

function runUntil(timer: Timer, end: number, now: number): Timer {
  return {
    ...timer,
    state: 'running',
    endsAt: new Date(end).toISOString(),
    remainingSec: Math.ceil((end - now) / 1000),
  };
}

export function actOnTimer(timer: Timer, action: TimerAction, now: number): Timer {
  const left = secondsLeft(timer, now);
  switch (action) {
    case 'start':
      return timer.state === 'running' ? timer : runUntil(timer, now + (left || timer.totalSec) * 1000, now);
    case 'pause':
      return timer.state === 'running' && left > 0
        ? { ...timer, state: 'paused', endsAt: null, remainingSec: left }
        : timer;
    case 'reset':
      return idleTimer(timer.stepIndex, timer.totalSec);
    case 'add-minute':
      if (left >= MAX_TIMER_MINUTES * 60) return timer;
      if (timer.state === 'idle' || timer.state === 'paused') return { ...timer, remainingSec: left + 60 };
      return runUntil(timer, Math.max(endOf(timer) ?? now, now) + 60_000, now);
    case 'dismiss':
      return isRinging(timer, now) ? { ...timer, state: 'finished', remainingSec: 0 } : timer;
  }
}

/** 05:30, or 1:05:30 from an hour up. */
export function clockText(seconds: number): string {
  const pad = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const rest = `${pad(Math.floor(seconds / 60) % 60)}:${pad(seconds % 60)}`;
  return hours > 0 ? `${hours}:${rest}` : rest;
}
