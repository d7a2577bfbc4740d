CREATE TABLE `challenge_log` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`challenge_id` text NOT NULL,
	`at` text NOT NULL,
	`delta` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `challenge_log_challenge_id` ON `challenge_log` (`challenge_id`);--> statement-breakpoint
CREATE TABLE `challenge` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`technique` text NOT NULL,
	`target_count` integer NOT NULL,
	`days` integer NOT NULL,
	`start_date` text NOT NULL,
	`abandoned_at` text
);
--> statement-breakpoint
CREATE TABLE `class_override` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`slot_id` text NOT NULL,
	`date` text NOT NULL,
	`trainer_id` text,
	`lesson_plan_id` text,
	`cancelled` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `class_override_date` ON `class_override` (`date`);--> statement-breakpoint
CREATE TABLE `class_slot` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`weekday` integer NOT NULL,
	`start_time` text NOT NULL,
	`duration_min` integer NOT NULL,
	`title` text NOT NULL,
	`trainer_id` text,
	`lesson_plan_id` text
);
--> statement-breakpoint
CREATE TABLE `lesson_plan` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`title` text NOT NULL,
	`focus` text NOT NULL,
	`planned_for` text,
	`body` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `taught_class` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`slot_id` text,
	`date` text NOT NULL,
	`trainer_id` text,
	`lesson_plan_id` text,
	`class_title` text NOT NULL,
	`start_time` text NOT NULL,
	`duration_min` integer NOT NULL,
	`trainer_name` text,
	`lesson_title` text,
	`lesson_focus` text,
	`lesson_body` text,
	`notes` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `taught_class_timeline` ON `taught_class` (`deleted`,`date`,`start_time`,`id`);--> statement-breakpoint
CREATE INDEX `taught_class_coverage` ON `taught_class` (`deleted`,`lesson_focus`,`date`,`start_time`,`trainer_name`);--> statement-breakpoint
CREATE INDEX `taught_class_lesson_plan_id` ON `taught_class` (`lesson_plan_id`,`deleted`,`date`);--> statement-breakpoint
CREATE INDEX `taught_class_trainer_id` ON `taught_class` (`trainer_id`,`deleted`);--> statement-breakpoint
CREATE INDEX `taught_class_dirty` ON `taught_class` (`dirty`,`id`);--> statement-breakpoint
CREATE TABLE `trainer` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`name` text NOT NULL,
	`belt` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `journal_entry` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`started_at` text NOT NULL,
	`session_type` text NOT NULL,
	`category` text NOT NULL,
	`duration_min` integer NOT NULL,
	`partner` text,
	`image_key` text,
	`techniques` text NOT NULL,
	`notes` text NOT NULL,
	`partner_keys` text NOT NULL,
	`technique_keys` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `journal_entry_timeline` ON `journal_entry` (`deleted`,`started_at`,`id`,`category`,`duration_min`,`partner`,`techniques`);--> statement-breakpoint
CREATE INDEX `journal_entry_image_key` ON `journal_entry` (`image_key`);--> statement-breakpoint
CREATE INDEX `journal_entry_dirty` ON `journal_entry` (`dirty`,`id`);--> statement-breakpoint
CREATE TABLE `playlist_item` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`playlist_id` text NOT NULL,
	`video_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`added_at` text NOT NULL,
	`note` text NOT NULL,
	`start_sec` integer,
	`title` text NOT NULL,
	`channel_name` text NOT NULL,
	`thumbnail_url` text NOT NULL,
	`duration_sec` integer
);
--> statement-breakpoint
CREATE INDEX `playlist_item_order` ON `playlist_item` (`playlist_id`,`deleted`,`sort_index`,`id`);--> statement-breakpoint
CREATE INDEX `playlist_item_video_id` ON `playlist_item` (`video_id`);--> statement-breakpoint
CREATE INDEX `playlist_item_dirty` ON `playlist_item` (`dirty`,`id`);--> statement-breakpoint
CREATE TABLE `playlist` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`name` text NOT NULL,
	`pinned` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`gameplan_category` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deferred_record` (
	`key` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `image_transfer` (
	`image_key` text PRIMARY KEY NOT NULL,
	`status` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`retry_at_ms` integer
);
--> statement-breakpoint
CREATE TABLE `sync_rejection` (
	`entity` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	`code` text NOT NULL,
	PRIMARY KEY(`entity`, `id`)
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`user_id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`is_signed_in` integer NOT NULL,
	`cursor` integer NOT NULL,
	`last_sync_at` text
);
--> statement-breakpoint
CREATE TABLE `sync_clock` (
	`id` integer PRIMARY KEY NOT NULL,
	`max_updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `timer_preset` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`name` text NOT NULL,
	`rounds` integer NOT NULL,
	`work_sec` integer NOT NULL,
	`rest_sec` integer NOT NULL,
	`warn_sec` integer NOT NULL
);
