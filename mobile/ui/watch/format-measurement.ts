/** A value that the watch has not measured is shown as dashes, never as a number. */
export function formatMeasurement(value: number | null): string {
  return value === null ? '--' : String(Math.round(value))
}
