import { attempt } from 'es-toolkit'
import { z } from 'zod'

import { playbackPositionSchema, playbackStatusSchema } from '@/mobile/domain/playback/playback-state'
import { sessionSchema } from '@/mobile/domain/session'
import { watchRoutineSchema } from '@/mobile/domain/watch/watch-routine'

// The Swift counterpart is targets/watch/Core/Messages.swift. See docs/watch.md.

const PROTOCOL_VERSION = 1

/** The whole playback state of a workout on one device. */
const snapshotSchema = z.object({
  workoutId: z.string(),
  /** Raised by each user action. See `getNextRevision`. */
  revision: z.int().min(0),
  status: playbackStatusSchema,
  position: playbackPositionSchema,
  /** The wall-clock time at which `position` is exact. */
  capturedAtEpochMs: z.number(),
  /** Changes from `phone` to `watch` only, whatever the revision. */
  healthWriter: sessionSchema.shape.healthWriter,
})

/** Swift omits the key of a value that was not measured. */
const measurementSchema = z.number().min(0).nullable().default(null)

const metricsSchema = z.object({ heartRate: measurementSchema, avgHr: measurementSchema, kcal: measurementSchema })

const watchWorkoutSchema = z.object({
  routine: watchRoutineSchema,
  startedAtEpochMs: z.number(),
  snapshot: snapshotSchema,
})

export const watchResultSchema = z.object({
  /** A status that is not terminal means that the watch was interrupted, and the workout may go on without it. */
  workout: watchWorkoutSchema,
  metrics: metricsSchema,
  healthSaved: z.boolean(),
})

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('routine'), routine: watchRoutineSchema.nullable().default(null) }),
  z.object({ type: z.literal('request') }),
  z.object({ type: z.literal('workout'), workout: watchWorkoutSchema }),
  z.object({ type: z.literal('snapshot'), snapshot: snapshotSchema }),
  z.object({ type: z.literal('heartbeat'), snapshot: snapshotSchema, metrics: metricsSchema }),
  z.object({ type: z.literal('result'), result: watchResultSchema }),
])

const versionSchema = z.object({ version: z.int() })

export type Snapshot = z.infer<typeof snapshotSchema>
export type WatchMetrics = z.infer<typeof metricsSchema>
export type WatchWorkout = z.infer<typeof watchWorkoutSchema>
export type WatchResult = z.infer<typeof watchResultSchema>
export type WatchMessage = z.infer<typeof messageSchema>

type DecodeResult = { ok: true; message: WatchMessage } | { ok: false; reason: 'malformed' | 'unsupported_version' }

export function encodeMessage(message: WatchMessage): string {
  return JSON.stringify({ version: PROTOCOL_VERSION, ...message })
}

export function decodeMessage(text: string): DecodeResult {
  const [, json] = attempt((): unknown => JSON.parse(text))
  const version = versionSchema.safeParse(json).data?.version
  if (version === undefined) return { ok: false, reason: 'malformed' }
  if (version !== PROTOCOL_VERSION) return { ok: false, reason: 'unsupported_version' }

  const message = messageSchema.safeParse(json).data
  return message ? { ok: true, message } : { ok: false, reason: 'malformed' }
}
