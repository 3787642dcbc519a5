CREATE TABLE `ai_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`thread_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`status` text DEFAULT 'complete' NOT NULL,
	`latency_ms` integer,
	`style` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`thread_id`) REFERENCES `ai_threads`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ai_messages_by_thread` ON `ai_messages` (`thread_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `ai_messages_by_style` ON `ai_messages` (`style`,`created_at`) WHERE latency_ms IS NOT NULL;--> statement-breakpoint
CREATE TABLE `ai_threads` (
	`id` text PRIMARY KEY NOT NULL,
	`direction_id` text NOT NULL,
	`mode` text NOT NULL,
	`segment_id` text,
	`explanation_lang` text,
	`items` text DEFAULT '[]' NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`direction_id`) REFERENCES `directions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`segment_id`) REFERENCES `segments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ai_threads_by_mode` ON `ai_threads` (`direction_id`,`mode`,`created_at`);--> statement-breakpoint
CREATE INDEX `ai_threads_by_segment` ON `ai_threads` (`segment_id`);--> statement-breakpoint
CREATE TABLE `dict_entries` (
	`key` text PRIMARY KEY NOT NULL,
	`lang` text NOT NULL,
	`headword` text NOT NULL,
	`reading` text,
	`senses` text NOT NULL,
	`gloss_lang` text NOT NULL,
	`is_gloss_converted` integer NOT NULL,
	`sources` text NOT NULL,
	`other_entries` text NOT NULL,
	`fetched_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `directions` (
	`id` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`base_lang` text NOT NULL,
	`target_lang` text NOT NULL,
	`created_at` integer NOT NULL,
	`active` integer NOT NULL,
	CONSTRAINT "directions_languages_differ" CHECK(base_lang <> target_lang)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `directions_pair` ON `directions` (`base_lang`,`target_lang`);--> statement-breakpoint
CREATE UNIQUE INDEX `directions_single_active` ON `directions` (`active`) WHERE active = 1;--> statement-breakpoint
CREATE TABLE `exam_goals` (
	`direction_id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	FOREIGN KEY (`direction_id`) REFERENCES `directions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `exams` (
	`id` text PRIMARY KEY NOT NULL,
	`direction_id` text NOT NULL,
	`kind` text NOT NULL,
	`started_at` integer NOT NULL,
	`finished_at` integer,
	`score` integer NOT NULL,
	`total` integer NOT NULL,
	FOREIGN KEY (`direction_id`) REFERENCES `directions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `exams_by_direction` ON `exams` (`direction_id`,`started_at`);--> statement-breakpoint
CREATE TABLE `questions` (
	`id` text PRIMARY KEY NOT NULL,
	`exam_id` text NOT NULL,
	`item_id` text,
	`index` integer NOT NULL,
	`type` text NOT NULL,
	`prompt` text NOT NULL,
	`hint` text,
	`options` text NOT NULL,
	`answer_index` integer NOT NULL,
	`chosen_index` integer,
	`answered_at` integer,
	`surface` text NOT NULL,
	`meaning` text,
	`explanation` text,
	`sentence` text NOT NULL,
	`ranges` text NOT NULL,
	`segment_id` text,
	`is_unsaved_token` integer NOT NULL,
	FOREIGN KEY (`exam_id`) REFERENCES `exams`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`segment_id`) REFERENCES `segments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `questions_by_exam` ON `questions` (`exam_id`,`index`);--> statement-breakpoint
CREATE INDEX `questions_by_item` ON `questions` (`item_id`,`answered_at`);--> statement-breakpoint
CREATE INDEX `questions_by_segment` ON `questions` (`segment_id`);--> statement-breakpoint
CREATE TABLE `due_counts` (
	`direction_id` text NOT NULL,
	`days` integer NOT NULL,
	`kind` text NOT NULL,
	`item_count` integer NOT NULL,
	PRIMARY KEY(`direction_id`, `days`, `kind`),
	FOREIGN KEY (`direction_id`) REFERENCES `directions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `interval_counts` (
	`direction_id` text NOT NULL,
	`days` integer NOT NULL,
	`kind` text NOT NULL,
	`item_count` integer NOT NULL,
	PRIMARY KEY(`direction_id`, `days`, `kind`),
	FOREIGN KEY (`direction_id`) REFERENCES `directions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `contexts` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`material_id` text,
	`segment_id` text,
	`sentence` text NOT NULL,
	`ranges` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`segment_id`) REFERENCES `segments`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `contexts_by_item` ON `contexts` (`item_id`,`sentence`);--> statement-breakpoint
CREATE INDEX `contexts_by_material` ON `contexts` (`material_id`,`item_id`);--> statement-breakpoint
CREATE INDEX `contexts_by_segment` ON `contexts` (`segment_id`);--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`direction_id` text NOT NULL,
	`kind` text NOT NULL,
	`surface` text NOT NULL,
	`match_key` text NOT NULL,
	`search_text` text NOT NULL,
	`search_mask` integer DEFAULT -1 NOT NULL,
	`lemma` text,
	`reading` text,
	`meaning` text,
	`note` text,
	`priority` real NOT NULL,
	`priority_valid_from` integer,
	`priority_expires_at` integer,
	`interval_days` real NOT NULL,
	`due_at` integer NOT NULL,
	`last_exam_wrong_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`direction_id`) REFERENCES `directions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `items_by_match_key` ON `items` (`direction_id`,`match_key`);--> statement-breakpoint
CREATE INDEX `items_by_priority` ON `items` (`direction_id`,`kind`,priority DESC,`due_at`,`search_text`,`search_mask`);--> statement-breakpoint
CREATE INDEX `items_by_due_time` ON `items` (`direction_id`,`due_at`,`kind`);--> statement-breakpoint
CREATE INDEX `items_by_priority_expiry` ON `items` (`direction_id`,`priority_expires_at`);--> statement-breakpoint
CREATE INDEX `items_by_priority_validity` ON `items` (`direction_id`,`priority_valid_from`);--> statement-breakpoint
CREATE INDEX `items_by_interval` ON `items` (`direction_id`,`interval_days`);--> statement-breakpoint
CREATE INDEX `items_by_creation` ON `items` (`direction_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `items_by_last_mistake` ON `items` (`direction_id`,`last_exam_wrong_at`) WHERE last_exam_wrong_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX `items_with_open_mistake` ON `items` (`direction_id`) WHERE due_at <= last_exam_wrong_at;--> statement-breakpoint
CREATE INDEX `items_without_meaning` ON `items` (`direction_id`,`created_at`) WHERE meaning IS NULL;--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`direction_id` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`local_uri` text,
	`remote_key` text,
	`mime_type` text,
	`file_extension` text,
	`size_bytes` integer DEFAULT 0 NOT NULL,
	`duration_ms` integer,
	`segment_count` integer DEFAULT 0 NOT NULL,
	`subtitle_offset_ms` integer DEFAULT 0 NOT NULL,
	`last_segment_index` integer DEFAULT 0 NOT NULL,
	`last_position_ms` integer DEFAULT 0 NOT NULL,
	`last_opened_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`direction_id`) REFERENCES `directions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `materials_by_direction` ON `materials` (`direction_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `materials_by_last_opened` ON `materials` (`direction_id`,`last_opened_at`);--> statement-breakpoint
CREATE TABLE `pending_media_deletions` (
	`remote_key` text PRIMARY KEY NOT NULL,
	`size_bytes` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `segments` (
	`id` text PRIMARY KEY NOT NULL,
	`material_id` text NOT NULL,
	`index` integer NOT NULL,
	`text` text NOT NULL,
	`translation` text,
	`start_ms` integer,
	`end_ms` integer,
	FOREIGN KEY (`material_id`) REFERENCES `materials`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `segments_by_material` ON `segments` (`material_id`,`index`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `review_events` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`type` text NOT NULL,
	`is_reveal_free` integer DEFAULT false NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `review_events_by_item` ON `review_events` (`item_id`,`at`,`type`,`is_reveal_free`);--> statement-breakpoint
CREATE TABLE `study_periods` (
	`direction_id` text NOT NULL,
	`starts_at` integer NOT NULL,
	`answer_count` integer NOT NULL,
	PRIMARY KEY(`direction_id`, `starts_at`),
	FOREIGN KEY (`direction_id`) REFERENCES `directions`(`id`) ON UPDATE no action ON DELETE cascade
);
