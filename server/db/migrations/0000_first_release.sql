CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"display_name" text NOT NULL,
	"locale" text NOT NULL,
	"notify_delay" boolean NOT NULL,
	"notify_gate" boolean NOT NULL,
	"notify_cancel" boolean NOT NULL,
	"notify_timers" boolean NOT NULL,
	"use_24h" boolean NOT NULL,
	"review_prompt_shown_at" timestamp (3) with time zone,
	"online_checkin_open_h" double precision,
	"online_checkin_close_h" double precision,
	"airport_checkin_open_min" integer,
	"airport_checkin_close_min" integer,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_polls" (
	"source" text PRIMARY KEY NOT NULL,
	"settings" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"claim" uuid,
	"failures" integer DEFAULT 0 NOT NULL,
	"etag" text,
	"last_modified" text
);
--> statement-breakpoint
CREATE TABLE "coverage" (
	"source" text NOT NULL,
	"airport_id" text NOT NULL,
	"direction" text NOT NULL,
	"live" boolean NOT NULL,
	"earliest" timestamp (3) with time zone NOT NULL,
	"latest" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "coverage_source_airport_id_direction_pk" PRIMARY KEY("source","airport_id","direction")
);
--> statement-breakpoint
CREATE TABLE "flights" (
	"id" uuid PRIMARY KEY NOT NULL,
	"carrier_code" text NOT NULL,
	"number" text NOT NULL,
	"date" date NOT NULL,
	"dep_airport_id" text NOT NULL,
	"arr_airport_id" text NOT NULL,
	"sched_dep" timestamp (3) with time zone,
	"sched_arr" timestamp (3) with time zone,
	"est_dep" timestamp (3) with time zone,
	"est_arr" timestamp (3) with time zone,
	"act_dep" timestamp (3) with time zone,
	"act_arr" timestamp (3) with time zone,
	"boarding_at" timestamp (3) with time zone,
	"gate_closes_at" timestamp (3) with time zone,
	"terminal" text,
	"gate" text,
	"previous_gate" text,
	"desks" text,
	"arr_terminal" text,
	"arr_gate" text,
	"belt" text,
	"phase" text NOT NULL,
	"diverted_to" text,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"is_charter" boolean DEFAULT false NOT NULL,
	"tour_operator" text,
	"codeshares" text[] DEFAULT '{}' NOT NULL,
	"earlier_stops" text[] DEFAULT '{}' NOT NULL,
	"later_stops" text[] DEFAULT '{}' NOT NULL,
	"source" text NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"live" boolean DEFAULT false NOT NULL,
	"last_polled_at" timestamp (3) with time zone,
	"listed" boolean NOT NULL,
	"editor_id" uuid,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"reports" text,
	"merged_into" uuid
);
--> statement-breakpoint
CREATE TABLE "number_links" (
	"other_number" text NOT NULL,
	"carrier_code" text NOT NULL,
	"number" text NOT NULL,
	CONSTRAINT "number_links_other_number_carrier_code_number_pk" PRIMARY KEY("other_number","carrier_code","number")
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"name" text PRIMARY KEY NOT NULL,
	"problem" text,
	"failing_since" timestamp (3) with time zone,
	"confirmed_at" timestamp (3) with time zone,
	"imported_at" timestamp (3) with time zone,
	"flights" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"seniority" integer GENERATED ALWAYS AS IDENTITY (sequence name "group_members_seniority_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "group_members_group_id_user_id_pk" PRIMARY KEY("group_id","user_id"),
	CONSTRAINT "group_members_tripId_unique" UNIQUE("trip_id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_message_id" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "groups_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"channel_id" uuid NOT NULL,
	"id" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" text,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_channel_id_id_pk" PRIMARY KEY("channel_id","id"),
	CONSTRAINT "messages_userId_channelId_clientId_unique" UNIQUE("user_id","channel_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "answered_edits" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"status" integer NOT NULL,
	"body" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "answered_edits_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"token_digest" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "push_tokens_tokenDigest_unique" UNIQUE("token_digest")
);
--> statement-breakpoint
CREATE TABLE "demo_state" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"feed_down_since" timestamp (3) with time zone,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sample_steps" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sample_steps_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"flight_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"change" jsonb NOT NULL,
	"held" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "alerts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"trip_id" uuid NOT NULL,
	"event_id" uuid,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "flight_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "flight_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"flight_id" uuid NOT NULL,
	"type" text NOT NULL,
	"old_value" text,
	"new_value" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "travellers" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"told" jsonb NOT NULL,
	"leave_now_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "watches" (
	"flight_id" uuid PRIMARY KEY NOT NULL,
	"seen" jsonb NOT NULL,
	"shown" text,
	"available" boolean NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"manual_origin" text,
	"polled_at" timestamp (3) with time zone NOT NULL,
	"next_poll_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "leave_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"home_lat" double precision NOT NULL,
	"home_lon" double precision NOT NULL,
	"home_label" text,
	"home_time_zone" text,
	"home_radius_km" double precision DEFAULT 0 NOT NULL,
	"mode" text NOT NULL,
	"travel_min" integer NOT NULL,
	"typical_min" integer,
	"buffer_min" integer NOT NULL,
	"reminder_set" boolean NOT NULL,
	CONSTRAINT "leave_plans_tripId_unique" UNIQUE("trip_id")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"flight_id" uuid NOT NULL,
	"has_checked_bag" boolean NOT NULL,
	"checked_in" boolean DEFAULT false NOT NULL,
	"free_time_min" integer DEFAULT 0 NOT NULL,
	"online_checkin_open_h" double precision,
	"online_checkin_close_h" double precision,
	"airport_checkin_open_min" integer,
	"airport_checkin_close_min" integer,
	"arrive_before_min" integer,
	"own_sched_dep" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trips_ownerId_flightId_unique" UNIQUE("owner_id","flight_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_channel_id_groups_id_fk" FOREIGN KEY ("channel_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answered_edits" ADD CONSTRAINT "answered_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flight_events" ADD CONSTRAINT "flight_events_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "travellers" ADD CONSTRAINT "travellers_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "watches" ADD CONSTRAINT "watches_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_plans" ADD CONSTRAINT "leave_plans_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_flight_id_flights_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."flights"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "flights_dep_airport_id_sched_dep_index" ON "flights" USING btree ("dep_airport_id","sched_dep");--> statement-breakpoint
CREATE INDEX "flights_arr_airport_id_sched_arr_index" ON "flights" USING btree ("arr_airport_id","sched_arr");--> statement-breakpoint
CREATE INDEX "flights_carrier_code_number_date_index" ON "flights" USING btree ("carrier_code","number","date");--> statement-breakpoint
CREATE INDEX "flights_merged_into_index" ON "flights" USING btree ("merged_into") WHERE "flights"."merged_into" is not null;--> statement-breakpoint
CREATE INDEX "group_members_user_id_index" ON "group_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "answered_edits_at_index" ON "answered_edits" USING btree ("at");--> statement-breakpoint
CREATE INDEX "alerts_user_id_position_index" ON "alerts" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "alerts_trip_id_index" ON "alerts" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "flight_events_flight_id_position_index" ON "flight_events" USING btree ("flight_id","position");--> statement-breakpoint
CREATE INDEX "travellers_leave_now_at_index" ON "travellers" USING btree ("leave_now_at") WHERE "travellers"."leave_now_at" is not null;--> statement-breakpoint
CREATE INDEX "watches_next_poll_at_index" ON "watches" USING btree ("next_poll_at") WHERE "watches"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "watches_manual_origin_index" ON "watches" USING btree ("manual_origin") WHERE "watches"."manual_origin" is not null;--> statement-breakpoint
CREATE INDEX "trips_flight_id_index" ON "trips" USING btree ("flight_id");