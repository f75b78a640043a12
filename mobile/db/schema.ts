import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import type { Exercise } from '@/mobile/domain/exercise'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import type { PlaybackPosition } from '@/mobile/domain/playback/playback-state'
import type { Workout } from '@/mobile/domain/playback/workout'
import type { Step } from '@/mobile/domain/routine'
import type { Session } from '@/mobile/domain/session'

// Timestamps are ISO 8601 strings in UTC, so they sort as text.

export const exercises = sqliteTable('exercises', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  focusAreas: text('focus_areas', { mode: 'json' }).$type<Exercise['focusAreas']>().notNull(),
  difficulty: integer('difficulty').$type<Exercise['difficulty']>().notNull(),
  equipment: text('equipment', { mode: 'json' }).$type<Exercise['equipment']>().notNull(),
  kind: text('kind').$type<Exercise['kind']>().notNull(),
  stretchStyle: text('stretch_style').$type<Exercise['stretchStyle']>(),
  stretchCategory: text('stretch_category').$type<Exercise['stretchCategory']>(),
  isWarmupEligible: integer('is_warmup_eligible', { mode: 'boolean' }).notNull(),
  isCooldownEligible: integer('is_cooldown_eligible', { mode: 'boolean' }).notNull(),
  videoKey: text('video_key'),
  cues: text('cues').notNull(),
  isCustom: integer('is_custom', { mode: 'boolean' }).notNull(),
  createdAt: text('created_at').notNull(),
  defaultSec: integer('default_sec').notNull(),
  isCardio: integer('is_cardio', { mode: 'boolean' }).notNull(),
  isHighImpact: integer('is_high_impact', { mode: 'boolean' }).notNull(),
  isPerSide: integer('is_per_side', { mode: 'boolean' }).notNull(),
  movementPattern: text('movement_pattern').$type<Exercise['movementPattern']>().notNull(),
  posture: text('posture').$type<Exercise['posture']>().notNull(),
  maxRecommendedSec: integer('max_recommended_sec').notNull(),
})

/** At most one row: the catalog that `exercises` was last synchronized with, as JSON. */
export const catalogSnapshots = sqliteTable('catalog_snapshots', { json: text('json').notNull() })

export const exclusions = sqliteTable('exclusions', {
  exerciseId: text('exercise_id')
    .primaryKey()
    .references(() => exercises.id, { onDelete: 'cascade' }),
})

export const routines = sqliteTable(
  'routines',
  {
    id: text('id').primaryKey(),
    name: text('name'),
    totalSec: integer('total_sec').notNull(),
    saved: integer('saved', { mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
    settings: text('settings', { mode: 'json' }).$type<GeneratorSettings>().notNull(),
    steps: text('steps', { mode: 'json' }).$type<Step[]>().notNull(),
  },
  table => [index('routines_saved_created_at').on(table.saved, table.createdAt)],
)

/** One row for each of the last generated routines. The newest row also holds the last used settings. */
export const historyKeys = sqliteTable('history_keys', {
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  routineId: text('routine_id').notNull().unique(),
  exerciseIds: text('exercise_ids', { mode: 'json' }).$type<string[]>().notNull(),
  settings: text('settings', { mode: 'json' }).$type<GeneratorSettings>().notNull(),
})

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    routineId: text('routine_id').notNull(),
    title: text('title').notNull(),
    mode: text('mode').$type<Session['mode']>().notNull(),
    startedAt: text('started_at').notNull(),
    endedAt: text('ended_at').notNull(),
    activeSec: integer('active_sec').notNull(),
    completedSteps: integer('completed_steps').notNull(),
    skippedSteps: integer('skipped_steps').notNull(),
    isFinished: integer('is_finished', { mode: 'boolean' }).notNull(),
    avgHr: real('avg_hr'),
    kcal: real('kcal'),
    healthSaved: integer('health_saved', { mode: 'boolean' }).notNull(),
    healthWriter: text('health_writer').$type<Session['healthWriter']>().notNull(),
    settings: text('settings', { mode: 'json' }).$type<GeneratorSettings>().notNull(),
    steps: text('steps', { mode: 'json' }).$type<Step[]>().notNull(),
  },
  table => [index('sessions_started_at').on(table.startedAt)],
)

/** Workouts that have started and have no Session yet. */
export const activeWorkouts = sqliteTable('active_workouts', {
  id: text('id').primaryKey(),
  startedAt: text('started_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  getReadySec: integer('get_ready_sec').notNull(),
  position: text('position', { mode: 'json' }).$type<PlaybackPosition>().notNull(),
  workout: text('workout', { mode: 'json' }).$type<Workout>().notNull(),
})

/** Workouts that the watch took part in. It is the health writer until `hasResult`. A row outlives its session. */
export const watchWorkouts = sqliteTable('watch_workouts', {
  id: text('id').primaryKey(),
  hasResult: integer('has_result', { mode: 'boolean' }).notNull(),
})

export const videoDownloads = sqliteTable('video_downloads', {
  exerciseId: text('exercise_id')
    .primaryKey()
    .references(() => exercises.id, { onDelete: 'cascade' }),
  /** Relative to the video directory, whose absolute path changes when iOS updates the app. */
  localPath: text('local_path').notNull(),
  bytes: integer('bytes').notNull(),
  status: text('status', { enum: ['none', 'downloading', 'ready', 'failed'] }).notNull(),
  progress: real('progress').notNull(),
  /** Null unless `status` is `failed`. */
  failureReason: text('failure_reason'),
})
