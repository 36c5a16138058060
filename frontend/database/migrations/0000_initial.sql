CREATE TABLE `activities` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`state` text NOT NULL,
	`time_origin_ms` integer NOT NULL,
	`started_at_ms` integer NOT NULL,
	`ended_at_ms` integer NOT NULL,
	`accumulator` text NOT NULL,
	`thumbnail` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `activities_id_unique` ON `activities` (`id`);--> statement-breakpoint
CREATE INDEX `activities_by_start` ON `activities` (`state`,`started_at_ms`);--> statement-breakpoint
CREATE UNIQUE INDEX `activities_single_unfinished` ON `activities` ((state <> 'saved')) WHERE state IN ('recording', 'paused');--> statement-breakpoint
CREATE TABLE `activity_summaries` (
	`activity_key` integer PRIMARY KEY NOT NULL,
	`summary` text NOT NULL,
	FOREIGN KEY (`activity_key`) REFERENCES `activities`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sensor_samples` (
	`activity_key` integer NOT NULL,
	`seq` integer NOT NULL,
	`segment_index` integer NOT NULL,
	`time_offset_ms` integer NOT NULL,
	`hr` integer,
	`cadence` integer,
	`power_w` integer,
	`speed_sensor_cmps` integer,
	PRIMARY KEY(`activity_key`, `seq`),
	FOREIGN KEY (`activity_key`) REFERENCES `activities`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `track_points` (
	`activity_key` integer NOT NULL,
	`seq` integer NOT NULL,
	`segment_index` integer NOT NULL,
	`time_offset_ms` integer NOT NULL,
	`hr` integer,
	`cadence` integer,
	`power_w` integer,
	`speed_sensor_cmps` integer,
	`lat_e7` integer NOT NULL,
	`lon_e7` integer NOT NULL,
	`ele_cm` integer,
	`accuracy_dm` integer,
	`raw_lat_offset_e7` integer NOT NULL,
	`raw_lon_offset_e7` integer NOT NULL,
	`raw_ele_offset_cm` integer,
	`raw_speed_cmps` integer,
	PRIMARY KEY(`activity_key`, `seq`),
	FOREIGN KEY (`activity_key`) REFERENCES `activities`(`key`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `offline_packs` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`source_id` text NOT NULL,
	`source_name` text NOT NULL,
	`attribution` text NOT NULL,
	`tile_size` integer NOT NULL,
	`featured` integer NOT NULL,
	`bbox` text NOT NULL,
	`min_zoom` integer NOT NULL,
	`max_zoom` integer NOT NULL,
	`tile_ranges` text NOT NULL,
	`elevation_ranges` text NOT NULL,
	`tile_count` integer NOT NULL,
	`stored_tile_count` integer NOT NULL,
	`absent_tile_count` integer NOT NULL,
	`bytes` integer NOT NULL,
	`route_id` text,
	`state` text NOT NULL,
	`failure` text,
	`created_at_ms` integer NOT NULL,
	`is_hidden` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `route_chunks` (
	`route_id` text NOT NULL,
	`chunk_index` integer NOT NULL,
	`coordinates` text NOT NULL,
	PRIMARY KEY(`route_id`, `chunk_index`),
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `routes` (
	`id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`origin_key` text,
	`created_at_ms` integer NOT NULL,
	`is_reversed` integer NOT NULL,
	`length_m` real NOT NULL,
	`elevation` text,
	`thumbnail` text NOT NULL,
	`segment_start_indexes` text NOT NULL,
	`outline` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `waypoints` (
	`id` text PRIMARY KEY NOT NULL,
	`route_id` text,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`note` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	FOREIGN KEY (`route_id`) REFERENCES `routes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `waypoints_by_route` ON `waypoints` (`route_id`);--> statement-breakpoint
CREATE TABLE `sensors` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`last_battery` integer
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `uploads` (
	`activity_id` text NOT NULL,
	`site` text NOT NULL,
	`state` text NOT NULL,
	`remote_id` text,
	`error` text,
	PRIMARY KEY(`activity_id`, `site`),
	FOREIGN KEY (`activity_id`) REFERENCES `activities`(`id`) ON UPDATE no action ON DELETE cascade
);
