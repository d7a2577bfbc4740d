CREATE TABLE `challenge_log` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `challenge_id` text NOT NULL, `at` text NOT NULL, `delta` integer NOT NULL );
INSERT INTO `challenge_log` VALUES ('log', '2027-01-08T09:26:37.002Z', 0, 1, 'armbar-challenge', '2027-01-05T12:00:00.000Z', 1);
CREATE INDEX `challenge_log_challenge_id` ON `challenge_log` (`challenge_id`);
CREATE TABLE `challenge` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `technique` text NOT NULL, `target_count` integer NOT NULL, `days` integer NOT NULL, `start_date` text NOT NULL, `abandoned_at` text );
INSERT INTO `challenge` VALUES ('armbar-challenge', '2027-01-08T09:26:37.001Z', 0, 1, 'Armbar', 3, 7, '2027-01-04', NULL);
CREATE TABLE `class_override` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `slot_id` text NOT NULL, `date` text NOT NULL, `trainer_id` text, `lesson_plan_id` text, `cancelled` integer NOT NULL );
INSERT INTO `class_override` VALUES ('fundamentals:2027-01-11', '2027-01-08T09:26:37.049Z', 0, 1, 'fundamentals', '2027-01-11', 'marcus', NULL, 0);
CREATE INDEX `class_override_date` ON `class_override` (`date`);
CREATE TABLE `class_slot` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `weekday` integer NOT NULL, `start_time` text NOT NULL, `duration_min` integer NOT NULL, `title` text NOT NULL, `trainer_id` text, `lesson_plan_id` text );
INSERT INTO `class_slot` VALUES ('fundamentals', '2027-01-08T09:26:37.043Z', 0, 1, 1, '18:00', 60, 'Fundamentals', 'ana', NULL);
CREATE TABLE `lesson_plan` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `title` text NOT NULL, `focus` text NOT NULL, `planned_for` text, `body` text NOT NULL, `search_text` text NOT NULL );
INSERT INTO `lesson_plan` VALUES ('underhook', '2027-01-08T09:26:37.026Z', 0, 1, 'Winning the underhook', 'Half guard', NULL, 'Frame, then swim.', 'winning the underhook
half guard
frame, then swim.');
CREATE TABLE `taught_class` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `slot_id` text, `date` text NOT NULL, `trainer_id` text, `lesson_plan_id` text, `class_title` text NOT NULL, `start_time` text NOT NULL, `duration_min` integer NOT NULL, `trainer_name` text, `lesson_title` text, `lesson_focus` text, `lesson_body` text, `notes` text NOT NULL, `search_text` text NOT NULL );
INSERT INTO `taught_class` VALUES ('fundamentals:2027-01-04', '2027-01-08T09:26:37.064Z', 0, 1, 'fundamentals', '2027-01-04', 'ana', 'underhook', 'Fundamentals', '18:00', 60, 'Ana', 'Winning the underhook', 'Half guard', 'Frame, then swim.', 'Full mat', 'fundamentals
ana
winning the underhook
half guard
frame, then swim.
full mat');
CREATE INDEX `taught_class_timeline` ON `taught_class` (`deleted`,`date`,`start_time`,`id`);
CREATE INDEX `taught_class_coverage` ON `taught_class` (`deleted`,`lesson_focus`,`date`,`start_time`,`trainer_name`);
CREATE INDEX `taught_class_lesson_plan_id` ON `taught_class` (`lesson_plan_id`,`deleted`,`date`);
CREATE INDEX `taught_class_trainer_id` ON `taught_class` (`trainer_id`,`deleted`);
CREATE INDEX `taught_class_dirty` ON `taught_class` (`dirty`,`id`);
CREATE TABLE `trainer` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `name` text NOT NULL, `belt` text NOT NULL, `notes` text NOT NULL );
INSERT INTO `trainer` VALUES ('ana', '2027-01-08T09:26:37.024Z', 0, 1, 'Ana', 'black', '');
INSERT INTO `trainer` VALUES ('marcus', '2027-01-08T09:26:37.024Z', 0, 1, 'Marcus', 'brown', '');
CREATE TABLE `journal_entry` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `started_at` text NOT NULL, `session_type` text NOT NULL, `category` text NOT NULL, `duration_min` integer NOT NULL, `partner` text, `image_key` text, `techniques` text NOT NULL, `notes` text NOT NULL, `partner_keys` text NOT NULL, `technique_keys` text NOT NULL, `search_text` text NOT NULL );
INSERT INTO `journal_entry` VALUES ('tokyo', '2027-01-08T09:26:36.943Z', 0, 0, '2027-01-04T07:00:00+09:00', 'class', 'gi', 60, 'João, Sam', '5f0c6c0e-2d5b-4f6f-9d58-3a7f1f1b8a01', '[{"name":"Armbar","landedCount":1,"concededCount":2}]', 'Won the underhook 🥋', '["joao","sam"]', '["armbar"]', 'won the underhook 🥋
joao, sam
armbar');
INSERT INTO `journal_entry` VALUES ('deleted', '2027-01-08T09:26:37.073Z', 1, 1, '2027-01-04T18:30:00+00:00', 'class', 'gi', 60, NULL, NULL, '[]', '', '[]', '[]', '
');
CREATE INDEX `journal_entry_timeline` ON `journal_entry` (`deleted`,`started_at`,`id`,`category`,`duration_min`,`partner`,`techniques`);
CREATE INDEX `journal_entry_image_key` ON `journal_entry` (`image_key`);
CREATE INDEX `journal_entry_dirty` ON `journal_entry` (`dirty`,`id`);
CREATE TABLE `playlist_item` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `playlist_id` text NOT NULL, `video_id` text NOT NULL, `sort_index` integer NOT NULL, `added_at` text NOT NULL, `note` text NOT NULL, `start_sec` integer, `title` text NOT NULL, `channel_name` text NOT NULL, `thumbnail_url` text NOT NULL, `duration_sec` integer );
INSERT INTO `playlist_item` VALUES ('guard:knee-cut', '2027-01-08T09:26:36.994Z', 0, 1, 'guard', 'knee-cut', 0, '2027-01-04T10:00:00.000Z', 'Grip detail', 150, 'Knee cut basics', 'Guard Lab', 'https://thumbnails.example/knee-cut.jpg', 544);
CREATE INDEX `playlist_item_order` ON `playlist_item` (`playlist_id`,`deleted`,`sort_index`,`id`);
CREATE INDEX `playlist_item_video_id` ON `playlist_item` (`video_id`);
CREATE INDEX `playlist_item_dirty` ON `playlist_item` (`dirty`,`id`);
CREATE TABLE `playlist` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `name` text NOT NULL, `pinned` integer NOT NULL, `sort_index` integer NOT NULL, `gameplan_category` text, `created_at` text NOT NULL );
INSERT INTO `playlist` VALUES ('guard', '2027-01-08T09:26:36.974Z', 0, 1, 'Guard', 1, 0, 'position', '2027-01-04T10:00:00.000Z');
CREATE TABLE `deferred_record` ( `key` text PRIMARY KEY NOT NULL, `record` text NOT NULL );
CREATE TABLE `image_transfer` ( `image_key` text PRIMARY KEY NOT NULL, `status` text NOT NULL, `attempt_count` integer NOT NULL, `retry_at_ms` integer );
INSERT INTO `image_transfer` VALUES ('5f0c6c0e-2d5b-4f6f-9d58-3a7f1f1b8a01', 'complete', 0, NULL);
CREATE TABLE `sync_rejection` ( `entity` text NOT NULL, `id` text NOT NULL, `updated_at` text NOT NULL, `code` text NOT NULL, PRIMARY KEY(`entity`, `id`) );
CREATE TABLE `sync_state` ( `user_id` text PRIMARY KEY NOT NULL, `email` text NOT NULL, `is_signed_in` integer NOT NULL, `cursor` integer NOT NULL, `last_sync_at` text );
INSERT INTO `sync_state` VALUES ('da5ae18b-ea9e-4afd-9c18-0774edeb681f', 'sam@example.com', 0, 12, '2027-01-05T10:00:00.000Z');
CREATE TABLE `sync_clock` ( `id` integer PRIMARY KEY NOT NULL, `max_updated_at` text NOT NULL );
INSERT INTO `sync_clock` VALUES (1, '2027-01-08T09:26:37.073Z');
CREATE TABLE `timer_preset` ( `id` text PRIMARY KEY NOT NULL, `updated_at` text NOT NULL, `deleted` integer NOT NULL, `dirty` integer NOT NULL, `name` text NOT NULL, `rounds` integer NOT NULL, `work_sec` integer NOT NULL, `rest_sec` integer NOT NULL, `warn_sec` integer NOT NULL );
INSERT INTO `timer_preset` VALUES ('shark-tank', '2027-01-08T09:26:37.000Z', 0, 1, 'Shark tank', 8, 120, 0, 10);
PRAGMA user_version = 1;
