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
CREATE TABLE `entry_partner` (
	`entry_id` text NOT NULL,
	`started_at` text NOT NULL,
	`partner_key` text NOT NULL,
	`name` text NOT NULL,
	`round_count` integer NOT NULL,
	PRIMARY KEY(`entry_id`, `partner_key`)
);
--> statement-breakpoint
CREATE INDEX `entry_partner_by_partner` ON `entry_partner` (`partner_key`,`started_at`,`entry_id`);--> statement-breakpoint
CREATE INDEX `entry_partner_timeline` ON `entry_partner` (`started_at`,`partner_key`,`name`,`round_count`);--> statement-breakpoint
CREATE TABLE `entry_technique` (
	`entry_id` text NOT NULL,
	`started_at` text NOT NULL,
	`technique_id` text NOT NULL,
	`partner_key` text NOT NULL,
	`name` text NOT NULL,
	`catalogue_kind` text,
	`is_logged` integer NOT NULL,
	`landed_count` integer NOT NULL,
	`conceded_count` integer NOT NULL,
	`has_rounds` integer NOT NULL,
	PRIMARY KEY(`entry_id`, `technique_id`, `partner_key`)
);
--> statement-breakpoint
CREATE INDEX `entry_technique_by_technique` ON `entry_technique` (`technique_id`,`started_at`,`entry_id`,`landed_count`,`conceded_count`);--> statement-breakpoint
CREATE INDEX `entry_technique_by_partner` ON `entry_technique` (`partner_key`,`started_at`);--> statement-breakpoint
CREATE INDEX `entry_technique_timeline` ON `entry_technique` (`started_at`);--> statement-breakpoint
CREATE INDEX `entry_technique_custom` ON `entry_technique` (`technique_id`,`name`) WHERE catalogue_kind is null and is_logged = 1;--> statement-breakpoint
CREATE TABLE `journal_index_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`catalogue_version` integer NOT NULL,
	`custom_names` text NOT NULL,
	`changed_names` text NOT NULL,
	`rebuild` text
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
DROP INDEX `taught_class_coverage`;--> statement-breakpoint
DROP INDEX `taught_class_trainer_id`;--> statement-breakpoint
ALTER TABLE `taught_class` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX `taught_class_coverage` ON `taught_class` (`deleted`,`lesson_focus`,`lesson_title`,`date`,`start_time`,`trainer_id`,`trainer_name`);--> statement-breakpoint
CREATE INDEX `taught_class_trainer_id` ON `taught_class` (`trainer_id`,`deleted`,`trainer_name`);--> statement-breakpoint
DROP INDEX `journal_entry_timeline`;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `rounds` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `event_name` text;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `medal` text;--> statement-breakpoint
ALTER TABLE `journal_entry` ADD `round_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX `journal_entry_search` ON `journal_entry` (`deleted`,`started_at`,`id`,`category`,`duration_min`,`session_type`,`round_count`,`search_text`);--> statement-breakpoint
CREATE INDEX `journal_entry_by_category` ON `journal_entry` (`category`,`deleted`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `journal_entry_timeline` ON `journal_entry` (`deleted`,`started_at`,`id`,`category`,`duration_min`,`session_type`,`round_count`);--> statement-breakpoint
ALTER TABLE `journal_entry` DROP COLUMN `partner_keys`;--> statement-breakpoint
ALTER TABLE `journal_entry` DROP COLUMN `technique_keys`;--> statement-breakpoint
ALTER TABLE `challenge_log` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `challenge` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `challenge` ADD `excluded_entry_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `class_override` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `class_override` ADD `has_no_lesson` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `class_override_cancelled` ON `class_override` (`cancelled`,`date`);--> statement-breakpoint
CREATE INDEX `class_override_lesson_plan_id` ON `class_override` (`lesson_plan_id`,`date`);--> statement-breakpoint
ALTER TABLE `class_slot` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `class_slot` ADD `start_date` text;--> statement-breakpoint
ALTER TABLE `class_slot` ADD `end_date` text;--> statement-breakpoint
ALTER TABLE `class_slot` ADD `requires_lesson` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `lesson_plan` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `lesson_plan` ADD `blocks` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `trainer` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `playlist_item` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `playlist_item` ADD `end_sec` integer;--> statement-breakpoint
ALTER TABLE `playlist` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `playlist` ADD `notes` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `has_more` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `merge_started_at` text;--> statement-breakpoint
ALTER TABLE `sync_state` ADD `is_account_deleted` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `timer_preset` ADD `field_updated_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
-- Data migration
-- Catalogue version 0 makes the app index the existing entries after launch.
INSERT INTO `journal_index_state` (`id`, `catalogue_version`, `custom_names`, `changed_names`)
SELECT 1, 0, '[]', '[]' WHERE EXISTS (SELECT 1 FROM `journal_entry`);--> statement-breakpoint
-- An added field is dated at the epoch, and the account is read again from its start.
UPDATE `journal_entry` SET `field_updated_at` = '{"rounds":"1970-01-01T00:00:00.000Z","eventName":"1970-01-01T00:00:00.000Z","medal":"1970-01-01T00:00:00.000Z"}';--> statement-breakpoint
UPDATE `playlist` SET `field_updated_at` = '{"notes":"1970-01-01T00:00:00.000Z"}';--> statement-breakpoint
UPDATE `playlist_item` SET `field_updated_at` = '{"endSec":"1970-01-01T00:00:00.000Z"}';--> statement-breakpoint
UPDATE `challenge` SET `field_updated_at` = '{"excludedEntryIds":"1970-01-01T00:00:00.000Z"}';--> statement-breakpoint
UPDATE `lesson_plan` SET `field_updated_at` = '{"blocks":"1970-01-01T00:00:00.000Z"}';--> statement-breakpoint
UPDATE `class_slot` SET `field_updated_at` = '{"startDate":"1970-01-01T00:00:00.000Z","endDate":"1970-01-01T00:00:00.000Z","requiresLesson":"1970-01-01T00:00:00.000Z"}';--> statement-breakpoint
UPDATE `class_override` SET `field_updated_at` = '{"hasNoLesson":"1970-01-01T00:00:00.000Z"}';--> statement-breakpoint
UPDATE `sync_state` SET `cursor` = 0;
