/** 95 → "1:35". Minutes are not carried into hours: 5400 → "90:00". */
export function formatClock(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`
}

/** (1, "round") → "1 round"; (3, "round") → "3 rounds". */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : pluralNoun}`
}

/** A duration for speech and screen readers: 95 → "1 minute 35 seconds". */
export function formatSpokenDuration(totalSec: number): string {
  const minutes = Math.floor(totalSec / 60)
  const seconds = totalSec % 60
  if (minutes === 0) return formatCount(seconds, 'second')
  if (seconds === 0) return formatCount(minutes, 'minute')
  return `${formatCount(minutes, 'minute')} ${formatCount(seconds, 'second')}`
}

/** Rounds to whole minutes. Any time above 0 is at least 1, so that it never reads as nothing. */
export function roundToMinutes(totalSec: number): number {
  return totalSec === 0 ? 0 : Math.max(1, Math.round(totalSec / 60))
}
