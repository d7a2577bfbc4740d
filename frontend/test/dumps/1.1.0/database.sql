CREATE TABLE `challenge_log` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `challenge_id` text NOT NULL, `at` text NOT NULL, `delta` integer NOT NULL , `field_updated_at` text DEFAULT '{}' NOT NULL);
INSERT INTO `challenge_log` VALUES ('log', '2027-01-05T10:00:00.000Z', 0, 0, 'armbar-challenge', '2027-01-05T09:00:00.000Z', 1, '{}');
CREATE INDEX `challenge_log_challenge_id` ON `challenge_log` (`challenge_id`);
CREATE TABLE `challenge` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `technique` text NOT NULL, `target_count` integer NOT NULL, `days` integer NOT NULL, `start_date` text NOT NULL, `abandoned_at` text , `field_updated_at` text DEFAULT '{}' NOT NULL, `excluded_entry_ids` text DEFAULT '[]' NOT NULL);
INSERT INTO `challenge` VALUES ('first-armbar', '2027-01-05T10:00:00.000Z', 0, 0, 'Armbar', 1, 7, '2027-01-04', NULL, '{}', '[]');
INSERT INTO `challenge` VALUES ('armbar-challenge', '2027-01-05T10:00:00.000Z', 0, 0, 'Armbar', 3, 7, '2027-01-04', NULL, '{}', '["tokyo"]');
CREATE TABLE `class_override` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `slot_id` text NOT NULL, `date` text NOT NULL, `trainer_id` text, `lesson_plan_id` text, `cancelled` integer NOT NULL , `field_updated_at` text DEFAULT '{}' NOT NULL, `has_no_lesson` integer DEFAULT false NOT NULL);
INSERT INTO `class_override` VALUES ('fundamentals:2027-01-11', '2027-01-05T10:00:00.000Z', 0, 0, 'fundamentals', '2027-01-11', 'marcus', NULL, 0, '{"lessonPlanId":"1970-01-01T00:00:00.000Z","cancelled":"1970-01-01T00:00:00.000Z"}', 1);
CREATE INDEX `class_override_date` ON `class_override` (`date`);
CREATE INDEX `class_override_cancelled` ON `class_override` (`cancelled`,`date`);
CREATE INDEX `class_override_lesson_plan_id` ON `class_override` (`lesson_plan_id`,`date`);
CREATE TABLE `class_slot` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `weekday` integer NOT NULL, `start_time` text NOT NULL, `duration_min` integer NOT NULL, `title` text NOT NULL, `trainer_id` text, `lesson_plan_id` text , `field_updated_at` text DEFAULT '{}' NOT NULL, `start_date` text, `end_date` text, `requires_lesson` integer DEFAULT true NOT NULL);
INSERT INTO `class_slot` VALUES ('fundamentals', '2027-01-05T10:00:00.000Z', 0, 0, 1, '18:00', 60, 'Fundamentals', 'ana', NULL, '{}', '2026-12-14', NULL, 1);
CREATE TABLE `lesson_plan` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `title` text NOT NULL, `focus` text NOT NULL, `planned_for` text, `body` text NOT NULL, `search_text` text NOT NULL , `field_updated_at` text DEFAULT '{}' NOT NULL, `blocks` text DEFAULT '[]' NOT NULL);
INSERT INTO `lesson_plan` VALUES ('underhook', '2027-01-05T10:00:00.000Z', 0, 0, 'Winning the underhook', 'Half guard', NULL, 'Frame, then swim.', 'winning the underhook
half guard
frame, then swim.', '{}', '[{"title":"Warm-up","rounds":1,"workSec":600,"restSec":0,"warnSec":30,"startsManually":false},{"title":"Drills","rounds":4,"workSec":180,"restSec":30,"warnSec":10,"startsManually":false},{"title":"Sparring","rounds":4,"workSec":300,"restSec":60,"warnSec":30,"startsManually":true}]');
CREATE TABLE `taught_class` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `slot_id` text, `date` text NOT NULL, `trainer_id` text, `lesson_plan_id` text, `class_title` text NOT NULL, `start_time` text NOT NULL, `duration_min` integer NOT NULL, `trainer_name` text, `lesson_title` text, `lesson_focus` text, `lesson_body` text, `notes` text NOT NULL, `search_text` text NOT NULL , `field_updated_at` text DEFAULT '{}' NOT NULL);
INSERT INTO `taught_class` VALUES ('fundamentals:2027-01-04', '2027-01-05T10:00:00.000Z', 0, 0, 'fundamentals', '2027-01-04', 'ana', 'underhook', 'Fundamentals', '18:00', 60, 'Ana', 'Winning the underhook', 'Half guard', 'Frame, then swim.', '12 on the mat', 'fundamentals
ana
winning the underhook
half guard
frame, then swim.
12 on the mat', '{}');
CREATE INDEX `taught_class_timeline` ON `taught_class` (`deleted`,`date`,`start_time`,`id`);
CREATE INDEX `taught_class_lesson_plan_id` ON `taught_class` (`lesson_plan_id`,`deleted`,`date`);
CREATE INDEX `taught_class_dirty` ON `taught_class` (`dirty`,`id`);
CREATE INDEX `taught_class_coverage` ON `taught_class` (`deleted`,`lesson_focus`,`lesson_title`,`date`,`start_time`,`trainer_id`,`trainer_name`);
CREATE INDEX `taught_class_trainer_id` ON `taught_class` (`trainer_id`,`deleted`,`trainer_name`);
CREATE TABLE `trainer` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `name` text NOT NULL, `belt` text NOT NULL, `notes` text NOT NULL , `field_updated_at` text DEFAULT '{}' NOT NULL);
INSERT INTO `trainer` VALUES ('ana', '2027-01-05T10:00:00.000Z', 0, 0, 'Ana', 'black', '', '{}');
INSERT INTO `trainer` VALUES ('marcus', '2027-01-05T10:00:00.000Z', 0, 0, 'Marcus', 'brown', '', '{}');
CREATE TABLE `journal_entry` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `started_at` text NOT NULL, `session_type` text NOT NULL, `category` text NOT NULL, `duration_min` integer NOT NULL, `partner` text, `image_key` text, `techniques` text NOT NULL, `notes` text NOT NULL, `search_text` text NOT NULL , `field_updated_at` text DEFAULT '{}' NOT NULL, `rounds` text DEFAULT '[]' NOT NULL, `event_name` text, `medal` text, `round_count` integer DEFAULT 0 NOT NULL);
INSERT INTO `journal_entry` VALUES ('tokyo', '2027-01-05T10:01:00.000Z', 0, 0, '2027-01-04T07:00:00+09:00', 'class', 'gi', 60, 'João, Sam', '5f0c6c0e-2d5b-4f6f-9d58-3a7f1f1b8a01', '[{"name":"Armbar","landedCount":1,"concededCount":2}]', 'Won the underhook 🥋', 'won the underhook 🥋
joao, sam

sam
armbar
houdini', '{"startedAt":"2027-01-05T10:00:00.000Z","sessionType":"2027-01-05T10:00:00.000Z","category":"2027-01-05T10:00:00.000Z","durationMin":"2027-01-05T10:00:00.000Z","partner":"2027-01-05T10:00:00.000Z","imageKey":"2027-01-05T10:00:00.000Z","techniques":"2027-01-05T10:00:00.000Z","rounds":"2027-01-05T10:00:00.000Z","eventName":"2027-01-05T10:00:00.000Z","medal":"2027-01-05T10:00:00.000Z"}', '[{"partner":"Sam","techniques":[{"name":"Houdini","landedCount":1,"concededCount":0}],"result":null}]', NULL, NULL, 1);
INSERT INTO `journal_entry` VALUES ('winter-open', '2027-01-05T10:00:00.000Z', 0, 0, '2026-12-12T10:00:00+00:00', 'competition', 'nogi', 30, NULL, NULL, '[]', '', '

winter open
kim
lee
kimura', '{}', '[{"partner":"Kim","techniques":[{"name":"Kimura","landedCount":1,"concededCount":0}],"result":"win"},{"partner":"Lee","techniques":[],"result":"loss"}]', 'Winter Open', 'silver', 2);
INSERT INTO `journal_entry` VALUES ('deleted', '2027-01-05T10:03:00.000Z', 1, 1, '2027-01-04T18:30:00+00:00', 'class', 'gi', 60, NULL, NULL, '[]', '', '

', '{"startedAt":"2027-01-05T10:00:00.000Z","sessionType":"2027-01-05T10:00:00.000Z","category":"2027-01-05T10:00:00.000Z","durationMin":"2027-01-05T10:00:00.000Z","partner":"2027-01-05T10:00:00.000Z","imageKey":"2027-01-05T10:00:00.000Z","techniques":"2027-01-05T10:00:00.000Z","notes":"2027-01-05T10:00:00.000Z","rounds":"2027-01-05T10:00:00.000Z","eventName":"2027-01-05T10:00:00.000Z","medal":"2027-01-05T10:00:00.000Z"}', '[]', NULL, NULL, 0);
INSERT INTO `journal_entry` VALUES ('deleted-and-synced', '2027-01-05T10:01:00.000Z', 1, 0, '2027-01-04T18:30:00+00:00', 'class', 'gi', 60, NULL, NULL, '[]', '', '

', '{"startedAt":"2027-01-05T10:00:00.000Z","sessionType":"2027-01-05T10:00:00.000Z","category":"2027-01-05T10:00:00.000Z","durationMin":"2027-01-05T10:00:00.000Z","partner":"2027-01-05T10:00:00.000Z","imageKey":"2027-01-05T10:00:00.000Z","techniques":"2027-01-05T10:00:00.000Z","notes":"2027-01-05T10:00:00.000Z","rounds":"2027-01-05T10:00:00.000Z","eventName":"2027-01-05T10:00:00.000Z","medal":"2027-01-05T10:00:00.000Z"}', '[]', NULL, NULL, 0);
CREATE INDEX `journal_entry_image_key` ON `journal_entry` (`image_key`);
CREATE INDEX `journal_entry_dirty` ON `journal_entry` (`dirty`,`id`);
CREATE INDEX `journal_entry_search` ON `journal_entry` (`deleted`,`started_at`,`id`,`category`,`duration_min`,`session_type`,`round_count`,`search_text`);
CREATE INDEX `journal_entry_by_category` ON `journal_entry` (`category`,`deleted`,`started_at`,`id`);
CREATE INDEX `journal_entry_timeline` ON `journal_entry` (`deleted`,`started_at`,`id`,`category`,`duration_min`,`session_type`,`round_count`);
CREATE TABLE `playlist_item` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `playlist_id` text NOT NULL, `video_id` text NOT NULL, `sort_index` integer NOT NULL, `added_at` text NOT NULL, `note` text NOT NULL, `start_sec` integer, `title` text NOT NULL, `channel_name` text NOT NULL, `thumbnail_url` text NOT NULL, `duration_sec` integer , `field_updated_at` text DEFAULT '{}' NOT NULL, `end_sec` integer);
INSERT INTO `playlist_item` VALUES ('guard:knee-cut', '2027-01-05T10:00:00.000Z', 0, 0, 'guard', 'knee-cut', 0, '2027-01-04T10:00:00.000Z', 'Grip detail', 150, 'Knee cut basics', 'Guard Lab', 'https://thumbnails.example/knee-cut.jpg', 544, '{}', 165);
CREATE INDEX `playlist_item_order` ON `playlist_item` (`playlist_id`,`deleted`,`sort_index`,`id`);
CREATE INDEX `playlist_item_video_id` ON `playlist_item` (`video_id`);
CREATE INDEX `playlist_item_dirty` ON `playlist_item` (`dirty`,`id`);
CREATE TABLE `playlist` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `name` text NOT NULL, `pinned` integer NOT NULL, `sort_index` integer NOT NULL, `gameplan_category` text, `created_at` text NOT NULL , `field_updated_at` text DEFAULT '{}' NOT NULL, `notes` text DEFAULT '' NOT NULL);
INSERT INTO `playlist` VALUES ('guard', '2027-01-05T10:03:00.000Z', 0, 1, 'Guard', 1, 0, 'position', '2027-01-04T10:00:00.000Z', '{"name":"2027-01-05T10:00:00.000Z","sortIndex":"2027-01-05T10:00:00.000Z","gameplanCategory":"2027-01-05T10:00:00.000Z","createdAt":"2027-01-05T10:00:00.000Z","notes":"2027-01-05T10:00:00.000Z","deleted":"2027-01-05T10:00:00.000Z"}', 'Knee shield first');
CREATE TABLE `deferred_record` ( `key` text PRIMARY KEY NOT NULL, `record` text NOT NULL );
CREATE TABLE `image_transfer` ( `image_key` text PRIMARY KEY NOT NULL, `status` text NOT NULL, `attempt_count` integer NOT NULL, `retry_at_ms` integer );
INSERT INTO `image_transfer` VALUES ('5f0c6c0e-2d5b-4f6f-9d58-3a7f1f1b8a01', 'complete', 1, NULL);
CREATE TABLE `sync_rejection` ( `entity` text NOT NULL, `id` text NOT NULL, `updated_at` text NOT NULL, `code` text NOT NULL, PRIMARY KEY(`entity`, `id`) );
CREATE TABLE `sync_state` ( `user_id` text PRIMARY KEY NOT NULL, `email` text NOT NULL, `is_signed_in` integer NOT NULL, `cursor` integer NOT NULL, `last_sync_at` text , `has_more` integer DEFAULT false NOT NULL, `merge_started_at` text, `is_account_deleted` integer DEFAULT false NOT NULL);
INSERT INTO `sync_state` VALUES ('user-000001', 'sam@example.com', 0, 27, '2027-01-05T10:01:01.500Z', 0, NULL, 0);
CREATE TABLE `timer_preset` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `name` text NOT NULL, `rounds` integer NOT NULL, `work_sec` integer NOT NULL, `rest_sec` integer NOT NULL, `warn_sec` integer NOT NULL , `field_updated_at` text DEFAULT '{}' NOT NULL);
INSERT INTO `timer_preset` VALUES ('shark-tank', '2027-01-05T10:00:00.000Z', 0, 0, 'Shark tank', 8, 120, 0, 10, '{}');
CREATE TABLE `promotion` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `field_updated_at` text DEFAULT '{}' NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `date` text NOT NULL, `belt` text NOT NULL, `stripe_count` integer NOT NULL, `notes` text NOT NULL );
INSERT INTO `promotion` VALUES ('blue', '2027-01-05T10:00:00.000Z', '{}', 0, 0, '2026-12-13', 'blue', 1, 'From Ana');
CREATE TABLE `training_break` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `field_updated_at` text DEFAULT '{}' NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `start_date` text NOT NULL, `end_date` text, `reason` text NOT NULL );
INSERT INTO `training_break` VALUES ('knee', '2027-01-05T10:00:00.000Z', '{}', 0, 0, '2026-12-14', '2027-01-03', 'Knee');
CREATE TABLE `curriculum` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `field_updated_at` text DEFAULT '{}' NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `name` text NOT NULL, `lesson_plan_ids` text NOT NULL, `slot_ids` text NOT NULL, `start_date` text NOT NULL, `repeats` integer NOT NULL );
INSERT INTO `curriculum` VALUES ('beginners', '2027-01-05T10:00:00.000Z', '{}', 0, 0, 'Beginners', '["underhook"]', '["fundamentals"]', '2027-01-03', 1);
CREATE TABLE `gym_closure` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `field_updated_at` text DEFAULT '{}' NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `start_date` text NOT NULL, `end_date` text NOT NULL, `reason` text NOT NULL );
INSERT INTO `gym_closure` VALUES ('holidays', '2027-01-05T10:00:00.000Z', '{}', 0, 0, '2026-12-24', '2027-01-01', 'Holidays');
CREATE TABLE `entry_partner` ( `entry_id` text NOT NULL, `started_at` text NOT NULL, `partner_key` text NOT NULL, `name` text NOT NULL, `round_count` integer NOT NULL, PRIMARY KEY(`entry_id`, `partner_key`) );
INSERT INTO `entry_partner` VALUES ('tokyo', '2027-01-04T07:00:00+09:00', 'joao', 'João', 0);
INSERT INTO `entry_partner` VALUES ('tokyo', '2027-01-04T07:00:00+09:00', 'sam', 'Sam', 1);
CREATE INDEX `entry_partner_by_partner` ON `entry_partner` (`partner_key`,`started_at`,`entry_id`);
CREATE INDEX `entry_partner_timeline` ON `entry_partner` (`started_at`,`partner_key`,`name`,`round_count`);
CREATE TABLE `entry_technique` ( `entry_id` text NOT NULL, `started_at` text NOT NULL, `technique_id` text NOT NULL, `partner_key` text NOT NULL, `name` text NOT NULL, `catalogue_kind` text, `is_logged` integer NOT NULL, `landed_count` integer NOT NULL, `conceded_count` integer NOT NULL, `has_rounds` integer NOT NULL, PRIMARY KEY(`entry_id`, `technique_id`, `partner_key`) );
INSERT INTO `entry_technique` VALUES ('winter-open', '2026-12-12T10:00:00+00:00', 'kimura', '', 'Kimura', 'submission', 1, 1, 0, 1);
INSERT INTO `entry_technique` VALUES ('tokyo', '2027-01-04T07:00:00+09:00', 'armbar', '', 'Armbar', 'submission', 1, 1, 2, 1);
INSERT INTO `entry_technique` VALUES ('tokyo', '2027-01-04T07:00:00+09:00', 'houdini', 'sam', 'Houdini', NULL, 1, 1, 0, 1);
INSERT INTO `entry_technique` VALUES ('tokyo', '2027-01-04T07:00:00+09:00', 'underhook', '', 'Underhook', 'control', 0, 0, 0, 1);
CREATE INDEX `entry_technique_by_technique` ON `entry_technique` (`technique_id`,`started_at`,`entry_id`,`landed_count`,`conceded_count`);
CREATE INDEX `entry_technique_by_partner` ON `entry_technique` (`partner_key`,`started_at`);
CREATE INDEX `entry_technique_timeline` ON `entry_technique` (`started_at`);
CREATE INDEX `entry_technique_custom` ON `entry_technique` (`technique_id`,`name`) WHERE catalogue_kind is null and is_logged = 1;
CREATE TABLE `journal_index_state` ( `id` integer PRIMARY KEY NOT NULL, `catalogue_version` integer NOT NULL, `custom_names` text NOT NULL, `changed_names` text NOT NULL, `rebuild` text );
INSERT INTO `journal_index_state` VALUES (1, 1, '["Houdini"]', '[]', NULL);
CREATE TABLE `preference` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `field_updated_at` text DEFAULT '{}' NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `value` integer NOT NULL );
INSERT INTO `preference` VALUES ('weeklyGoal', '2027-01-05T10:00:00.000Z', '{}', 0, 0, 5);
INSERT INTO `preference` VALUES ('weekStartsOn', '2027-01-05T10:00:00.000Z', '{}', 0, 0, 0);
INSERT INTO `preference` VALUES ('earlierMatMinutes', '2027-01-05T10:00:00.000Z', '{}', 0, 0, 12000);
CREATE TABLE `tombstone` ( `table_name` text NOT NULL, `id` text NOT NULL, `updated_at` text NOT NULL, PRIMARY KEY(`table_name`, `id`) );
INSERT INTO `tombstone` VALUES ('journal_entry', 'deleted-and-synced', '2027-01-05T10:01:00.000Z');
CREATE TABLE `technique_note` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `field_updated_at` text DEFAULT '{}' NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `name` text NOT NULL, `kind` text, `notes` text NOT NULL, `is_focus` integer NOT NULL );
INSERT INTO `technique_note` VALUES ('armbar', '2027-01-05T10:00:00.000Z', '{"kind":"1970-01-01T00:00:00.000Z"}', 0, 0, 'Armbar', NULL, 'Thumb up, knees tight', 1);
INSERT INTO `technique_note` VALUES ('houdini', '2027-01-05T10:00:00.000Z', '{"notes":"1970-01-01T00:00:00.000Z","isFocus":"1970-01-01T00:00:00.000Z"}', 0, 0, 'Houdini', 'escape', '', 0);
PRAGMA user_version = 2;
