CREATE TABLE "daily_pin_counts" (
	"time_zone" text NOT NULL,
	"tile_x" integer NOT NULL,
	"tile_y" integer NOT NULL,
	"day_start" timestamp (3) with time zone NOT NULL,
	"pin_count" integer NOT NULL,
	CONSTRAINT "daily_pin_counts_time_zone_tile_x_tile_y_day_start_pk" PRIMARY KEY("time_zone","tile_x","tile_y","day_start")
);
--> statement-breakpoint
CREATE TABLE "apple_identities" (
	"subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"purpose" text NOT NULL,
	"locale" text NOT NULL,
	"wrong_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "communities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"description" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"community_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_community_id_user_id_pk" PRIMARY KEY("community_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "diagnostics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"report" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "achievements" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"unlocked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "achievements_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "explored_cells" (
	"user_id" uuid NOT NULL,
	"cell_id" text NOT NULL,
	"first_at" date NOT NULL,
	CONSTRAINT "explored_cells_user_id_cell_id_pk" PRIMARY KEY("user_id","cell_id")
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"cell" text NOT NULL,
	"mood" integer,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "xp_events" (
	"user_id" uuid NOT NULL,
	"cause" text NOT NULL,
	"source_id" text NOT NULL,
	CONSTRAINT "xp_events_user_id_cause_source_id_pk" PRIMARY KEY("user_id","cause","source_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"label" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"categories" text[] NOT NULL,
	"notify" boolean DEFAULT true NOT NULL,
	"place_id" uuid,
	"last_notified_at" timestamp (3) with time zone,
	"held_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"moderator_id" uuid,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderation_states" (
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"is_auto_hidden" boolean NOT NULL,
	"restored_content_hash" text,
	CONSTRAINT "moderation_states_target_type_target_id_pk" PRIMARY KEY("target_type","target_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"areas" boolean DEFAULT true NOT NULL,
	"comments" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"pin_id" uuid NOT NULL,
	"follow_id" uuid,
	"comment_id" uuid,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"pin_id" uuid NOT NULL,
	"author_id" uuid,
	"body" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "confirmations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"pin_id" uuid NOT NULL,
	"user_id" uuid,
	"lat" double precision,
	"lng" double precision,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "confirmations_pinId_userId_unique" UNIQUE("pin_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "gone_votes" (
	"pin_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "gone_votes_pinId_userId_unique" UNIQUE("pin_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "pins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(title)) STORED NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"place_id" uuid,
	"community_id" uuid,
	"event_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	"confirm_count" integer DEFAULT 0 NOT NULL,
	"report_count" integer DEFAULT 0 NOT NULL,
	"gone_vote_count" integer DEFAULT 0 NOT NULL,
	"flood_depth" text,
	"flood_depth_at" timestamp (3) with time zone,
	"status" text DEFAULT 'active' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"place_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"photo_id" uuid,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid,
	"name" text NOT NULL,
	"name_vi" text,
	"type" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text GENERATED ALWAYS AS (encode_geohash7(lat, lng)) STORED NOT NULL,
	"search_text" text GENERATED ALWAYS AS (normalize_search_text(name || coalesce(' | ' || name_vi, ''))) STORED NOT NULL,
	"source" text NOT NULL,
	"import_key" text,
	"activity_7d" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "places_importKey_unique" UNIQUE("import_key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"avatar_photo_id" uuid,
	"locale" text NOT NULL,
	"invisible" boolean DEFAULT false NOT NULL,
	"visibility_chosen_at" timestamp (3) with time zone,
	"xp" integer DEFAULT 0 NOT NULL,
	"role" text DEFAULT 'user' NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "unlocks" (
	"user_id" uuid NOT NULL,
	"checkpoint_id" uuid NOT NULL,
	"photo_id" uuid,
	"reward_outcome" text DEFAULT 'none' NOT NULL,
	"reward_item_id" uuid,
	"badge_item_id" uuid,
	"is_world_completed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "unlocks_user_id_checkpoint_id_pk" PRIMARY KEY("user_id","checkpoint_id")
);
--> statement-breakpoint
CREATE TABLE "wallet_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"world_id" uuid,
	"world_title" text NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"code" text,
	"shop_name" text,
	"offer" text,
	"offered_by_id" uuid,
	"valid_until" date,
	"expires_at" timestamp (3) with time zone,
	"redeemed_at" timestamp (3) with time zone,
	CONSTRAINT "wallet_items_userId_kind_refId_unique" UNIQUE("user_id","kind","ref_id"),
	CONSTRAINT "wallet_items_refId_code_unique" UNIQUE("ref_id","code")
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"id" uuid PRIMARY KEY NOT NULL,
	"world_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"story" text NOT NULL,
	"hint" text DEFAULT '' NOT NULL,
	"puzzle_type" text NOT NULL,
	"prompt" text NOT NULL,
	"options" text[] DEFAULT '{}' NOT NULL,
	"correct_index" integer DEFAULT 0 NOT NULL,
	"answer_hashes" text[] DEFAULT '{}' NOT NULL,
	"reward_id" uuid
);
--> statement-breakpoint
CREATE TABLE "progress" (
	"user_id" uuid NOT NULL,
	"world_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"wrong_answer_count" integer DEFAULT 0 NOT NULL,
	"last_wrong_answer_at" timestamp (3) with time zone,
	CONSTRAINT "progress_user_id_world_id_pk" PRIMARY KEY("user_id","world_id")
);
--> statement-breakpoint
CREATE TABLE "rewards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"world_id" uuid,
	"creator_id" uuid,
	"shop_name" text NOT NULL,
	"offer" text NOT NULL,
	"quantity" integer NOT NULL,
	"remaining" integer NOT NULL,
	"redeemed_count" integer DEFAULT 0 NOT NULL,
	"valid_until" date NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_paused" boolean DEFAULT false NOT NULL,
	"shop_token_hash" text,
	CONSTRAINT "rewards_shopTokenHash_unique" UNIQUE("shop_token_hash"),
	CONSTRAINT "rewards_remaining_check" CHECK ("rewards"."remaining" between 0 and "rewards"."quantity")
);
--> statement-breakpoint
CREATE TABLE "worlds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid,
	"is_official" boolean DEFAULT false NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"epilogue" text DEFAULT '' NOT NULL,
	"cover_photo_id" uuid,
	"locale" text NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"published_at" timestamp (3) with time zone,
	"featured_at" timestamp (3) with time zone,
	"lat" double precision,
	"lng" double precision,
	"checkpoint_count" integer DEFAULT 0 NOT NULL,
	"route_length_m" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "apple_identities" ADD CONSTRAINT "apple_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "communities" ADD CONSTRAINT "communities_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagnostics" ADD CONSTRAINT "diagnostics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "achievements" ADD CONSTRAINT "achievements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "explored_cells" ADD CONSTRAINT "explored_cells_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "xp_events" ADD CONSTRAINT "xp_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_actions" ADD CONSTRAINT "moderation_actions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_settings" ADD CONSTRAINT "notification_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_follow_id_follows_id_fk" FOREIGN KEY ("follow_id") REFERENCES "public"."follows"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmations" ADD CONSTRAINT "confirmations_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "confirmations" ADD CONSTRAINT "confirmations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gone_votes" ADD CONSTRAINT "gone_votes_pin_id_pins_id_fk" FOREIGN KEY ("pin_id") REFERENCES "public"."pins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gone_votes" ADD CONSTRAINT "gone_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pins" ADD CONSTRAINT "pins_community_id_communities_id_fk" FOREIGN KEY ("community_id") REFERENCES "public"."communities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memories" ADD CONSTRAINT "memories_place_id_places_id_fk" FOREIGN KEY ("place_id") REFERENCES "public"."places"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memories" ADD CONSTRAINT "memories_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memories" ADD CONSTRAINT "memories_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_avatar_photo_id_photos_id_fk" FOREIGN KEY ("avatar_photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlocks" ADD CONSTRAINT "unlocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlocks" ADD CONSTRAINT "unlocks_checkpoint_id_checkpoints_id_fk" FOREIGN KEY ("checkpoint_id") REFERENCES "public"."checkpoints"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlocks" ADD CONSTRAINT "unlocks_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlocks" ADD CONSTRAINT "unlocks_reward_item_id_wallet_items_id_fk" FOREIGN KEY ("reward_item_id") REFERENCES "public"."wallet_items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlocks" ADD CONSTRAINT "unlocks_badge_item_id_wallet_items_id_fk" FOREIGN KEY ("badge_item_id") REFERENCES "public"."wallet_items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_items" ADD CONSTRAINT "wallet_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_items" ADD CONSTRAINT "wallet_items_world_id_worlds_id_fk" FOREIGN KEY ("world_id") REFERENCES "public"."worlds"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallet_items" ADD CONSTRAINT "wallet_items_offered_by_id_users_id_fk" FOREIGN KEY ("offered_by_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_world_id_worlds_id_fk" FOREIGN KEY ("world_id") REFERENCES "public"."worlds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_reward_id_rewards_id_fk" FOREIGN KEY ("reward_id") REFERENCES "public"."rewards"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress" ADD CONSTRAINT "progress_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress" ADD CONSTRAINT "progress_world_id_worlds_id_fk" FOREIGN KEY ("world_id") REFERENCES "public"."worlds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_world_id_worlds_id_fk" FOREIGN KEY ("world_id") REFERENCES "public"."worlds"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rewards" ADD CONSTRAINT "rewards_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "worlds" ADD CONSTRAINT "worlds_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "worlds" ADD CONSTRAINT "worlds_cover_photo_id_photos_id_fk" FOREIGN KEY ("cover_photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "daily_pin_counts_day_start_index" ON "daily_pin_counts" USING btree ("day_start");--> statement-breakpoint
CREATE INDEX "apple_identities_user_id_index" ON "apple_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "email_codes_email_hash_created_at_index" ON "email_codes" USING btree ("email_hash","created_at");--> statement-breakpoint
CREATE INDEX "blocks_blocked_user_id_index" ON "blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "communities_name_index" ON "communities" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "communities_creator_id_index" ON "communities" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "diagnostics_user_id_index" ON "diagnostics" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "diagnostics_created_at_index" ON "diagnostics" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "presences_cell_index" ON "presences" USING btree ("cell");--> statement-breakpoint
CREATE INDEX "follows_delivery_index" ON "follows" USING gist (box(point("lng" - "radius_m" / 110000::float8 / cos(radians("lat")), "lat" - "radius_m" / 110000::float8), point("lng" + "radius_m" / 110000::float8 / cos(radians("lat")), "lat" + "radius_m" / 110000::float8)),tstzrange("last_notified_at", null),tstzrange(null, "held_since"));--> statement-breakpoint
CREATE INDEX "follows_user_id_index" ON "follows" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "follows_place_id_index" ON "follows" USING btree ("place_id") WHERE "follows"."place_id" is not null;--> statement-breakpoint
CREATE INDEX "follows_held_since_index" ON "follows" USING btree ("held_since") WHERE "follows"."held_since" is not null;--> statement-breakpoint
CREATE INDEX "moderation_actions_created_at_index" ON "moderation_actions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "moderation_actions_moderator_id_index" ON "moderation_actions" USING btree ("moderator_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_index" ON "reports" USING btree ("target_type","target_id","reporter_id") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_index" ON "notifications" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_pin_id_user_id_index" ON "notifications" USING btree ("pin_id","user_id");--> statement-breakpoint
CREATE INDEX "notifications_follow_id_index" ON "notifications" USING btree ("follow_id");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_comment_id_index" ON "notifications" USING btree ("comment_id") WHERE "notifications"."comment_id" is not null;--> statement-breakpoint
CREATE INDEX "push_tokens_user_id_index" ON "push_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "comments_pin_id_created_at_index" ON "comments" USING btree ("pin_id","created_at");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "confirmations_pin_id_created_at_index" ON "confirmations" USING btree ("pin_id","created_at");--> statement-breakpoint
CREATE INDEX "confirmations_user_id_index" ON "confirmations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "confirmations_created_at_index" ON "confirmations" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "confirmations_with_coordinates_index" ON "confirmations" USING btree ("created_at") WHERE "confirmations"."lat" is not null;--> statement-breakpoint
CREATE INDEX "gone_votes_user_id_index" ON "gone_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "pins_active_point_index" ON "pins" USING gist (point("lng", "lat")) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "pins_history_index" ON "pins" USING gist (point("lng", "lat"),tstzrange("created_at", "expires_at"));--> statement-breakpoint
CREATE INDEX "pins_last_activity_at_index" ON "pins" USING btree ("last_activity_at") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "pins_active_coordinates_index" ON "pins" USING btree ("lat","lng") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "pins_active_created_at_index" ON "pins" USING btree ("created_at") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "pins_active_event_at_index" ON "pins" USING btree ("event_at") WHERE status = 'active' and "pins"."event_at" is not null;--> statement-breakpoint
CREATE INDEX "pins_active_community_index" ON "pins" USING btree ("community_id","created_at") WHERE status = 'active' and "pins"."community_id" is not null;--> statement-breakpoint
CREATE INDEX "pins_active_search_text_index" ON "pins" USING gin ("search_text" gin_trgm_ops) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "pins_removed_point_index" ON "pins" USING gist (point("lng", "lat")) WHERE "pins"."status" in ('hidden', 'deleted');--> statement-breakpoint
CREATE INDEX "pins_flooding_index" ON "pins" USING btree ("lat","lng","created_at","status") WHERE "pins"."category" = 'flooding';--> statement-breakpoint
CREATE INDEX "pins_status_expires_at_index" ON "pins" USING btree ("status","expires_at");--> statement-breakpoint
CREATE INDEX "pins_created_at_index" ON "pins" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "pins_author_id_created_at_index" ON "pins" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "pins_place_id_created_at_index" ON "pins" USING btree ("place_id","created_at") WHERE "pins"."place_id" is not null;--> statement-breakpoint
CREATE INDEX "pins_community_id_created_at_index" ON "pins" USING btree ("community_id","created_at") WHERE "pins"."community_id" is not null;--> statement-breakpoint
CREATE INDEX "pins_photo_id_index" ON "pins" USING btree ("photo_id") WHERE "pins"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "memories_place_id_created_at_index" ON "memories" USING btree ("place_id","created_at");--> statement-breakpoint
CREATE INDEX "memories_created_at_index" ON "memories" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "memories_author_id_index" ON "memories" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "memories_photo_id_index" ON "memories" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "places_point_index" ON "places" USING gist (point("lng", "lat"));--> statement-breakpoint
CREATE INDEX "places_lat_lng_index" ON "places" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "places_activity_7d_index" ON "places" USING btree ("activity_7d");--> statement-breakpoint
CREATE INDEX "places_search_text_index" ON "places" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "places_creator_id_index" ON "places" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "photos_uploader_id_index" ON "photos" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_avatar_photo_id_index" ON "users" USING btree ("avatar_photo_id");--> statement-breakpoint
CREATE INDEX "unlocks_checkpoint_id_index" ON "unlocks" USING btree ("checkpoint_id");--> statement-breakpoint
CREATE INDEX "unlocks_photo_id_index" ON "unlocks" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "unlocks_reward_item_id_index" ON "unlocks" USING btree ("reward_item_id");--> statement-breakpoint
CREATE INDEX "unlocks_badge_item_id_index" ON "unlocks" USING btree ("badge_item_id");--> statement-breakpoint
CREATE INDEX "wallet_items_world_id_index" ON "wallet_items" USING btree ("world_id");--> statement-breakpoint
CREATE INDEX "wallet_items_offered_by_id_index" ON "wallet_items" USING btree ("offered_by_id");--> statement-breakpoint
CREATE INDEX "checkpoints_world_id_order_index" ON "checkpoints" USING btree ("world_id","order");--> statement-breakpoint
CREATE INDEX "checkpoints_reward_id_index" ON "checkpoints" USING btree ("reward_id");--> statement-breakpoint
CREATE INDEX "progress_world_id_index" ON "progress" USING btree ("world_id");--> statement-breakpoint
CREATE INDEX "rewards_world_id_index" ON "rewards" USING btree ("world_id");--> statement-breakpoint
CREATE INDEX "rewards_creator_id_index" ON "rewards" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "worlds_lat_lng_index" ON "worlds" USING btree ("lat","lng");--> statement-breakpoint
CREATE INDEX "worlds_creator_id_index" ON "worlds" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "worlds_cover_photo_id_index" ON "worlds" USING btree ("cover_photo_id");--> statement-breakpoint
CREATE INDEX "worlds_featured_at_index" ON "worlds" USING btree ("featured_at");