export type HealthPort = object
