/** The permission to write workouts. `unavailable`: the device has no health store. */
export type HealthStatus = 'undetermined' | 'granted' | 'denied' | 'unavailable'
