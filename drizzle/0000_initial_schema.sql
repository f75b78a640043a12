CREATE TABLE `active_workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`get_ready_sec` integer NOT NULL,
	`position` text NOT NULL,
	`workout` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `catalog_snapshots` (
	`json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exclusions` (
	`exercise_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`focus_areas` text NOT NULL,
	`difficulty` integer NOT NULL,
	`equipment` text NOT NULL,
	`kind` text NOT NULL,
	`stretch_style` text,
	`stretch_category` text,
	`is_warmup_eligible` integer NOT NULL,
	`is_cooldown_eligible` integer NOT NULL,
	`video_key` text,
	`cues` text NOT NULL,
	`is_custom` integer NOT NULL,
	`created_at` text NOT NULL,
	`default_sec` integer NOT NULL,
	`is_cardio` integer NOT NULL,
	`is_high_impact` integer NOT NULL,
	`is_per_side` integer NOT NULL,
	`movement_pattern` text NOT NULL,
	`posture` text NOT NULL,
	`max_recommended_sec` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `history_keys` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`routine_id` text NOT NULL,
	`exercise_ids` text NOT NULL,
	`settings` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `history_keys_routine_id_unique` ON `history_keys` (`routine_id`);--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`total_sec` integer NOT NULL,
	`saved` integer NOT NULL,
	`created_at` text NOT NULL,
	`settings` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `routines_saved_created_at` ON `routines` (`saved`,`created_at`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`routine_id` text NOT NULL,
	`title` text NOT NULL,
	`mode` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`active_sec` integer NOT NULL,
	`completed_steps` integer NOT NULL,
	`skipped_steps` integer NOT NULL,
	`is_finished` integer NOT NULL,
	`avg_hr` real,
	`kcal` real,
	`health_saved` integer NOT NULL,
	`health_writer` text NOT NULL,
	`settings` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_started_at` ON `sessions` (`started_at`);--> statement-breakpoint
CREATE TABLE `video_downloads` (
	`exercise_id` text PRIMARY KEY NOT NULL,
	`local_path` text NOT NULL,
	`bytes` integer NOT NULL,
	`status` text NOT NULL,
	`progress` real NOT NULL,
	`failure_reason` text,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `watch_workouts` (
	`id` text PRIMARY KEY NOT NULL,
	`has_result` integer NOT NULL
);
