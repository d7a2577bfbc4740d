CREATE TABLE `promotion` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`date` text NOT NULL,
	`belt` text NOT NULL,
	`stripe_count` integer NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `training_break` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `curriculum` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`name` text NOT NULL,
	`lesson_plan_ids` text NOT NULL,
	`slot_ids` text NOT NULL,
	`start_date` text NOT NULL,
	`repeats` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `gym_closure` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preference` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstone` (
	`table_name` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`table_name`, `id`)
);
--> statement-breakpoint
CREATE TABLE `technique_note` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`field_updated_at` text DEFAULT '{}' NOT NULL,
	`deleted` integer NOT NULL,
	`dirty` integer NOT NULL,
	`name` text NOT NULL,
	`kind` text,
	`notes` text NOT NULL,
	`is_focus` integer NOT NULL
);
--> statement-breakpoint
DROP TABLE `sync_clock`;--> statement-breakpoint
ALTER TABLE `challenge_log` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `challenge` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `challenge` ADD `excluded_entry_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `class_override` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `class_override` ADD `has_no_lesson` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `class_slot` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `class_slot` ADD `start_date` text;--> statement-breakpoint
ALTER TABLE `class_slot` ADD `end_date` text;--> statement-breakpoint
ALTER TABLE `class_slot` ADD `requires_lesson` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `lesson_plan` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `lesson_plan` ADD `blocks` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `taught_class` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `trainer` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `rounds` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `event_name` text;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `medal` text;--> statement-breakpoint
ALTER TABLE `playlist_item` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `playlist_item` ADD `end_sec` integer;--> statement-breakpoint
ALTER TABLE `playlist` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `playlist` ADD `notes` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `has_more` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `merge_started_at` text;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `is_account_deleted` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `timer_preset` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;