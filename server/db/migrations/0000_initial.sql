CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"media_byte_count" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"account_id" uuid NOT NULL,
	"remote_key" text NOT NULL,
	"upload_hash" text NOT NULL,
	"mime_type" text NOT NULL,
	"byte_count" integer NOT NULL,
	CONSTRAINT "media_files_account_id_remote_key_pk" PRIMARY KEY("account_id","remote_key"),
	CONSTRAINT "media_files_upload_unique" UNIQUE("account_id","upload_hash")
);
--> statement-breakpoint
CREATE TABLE "pending_media_deletions" (
	"account_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"name" text NOT NULL,
	"tax_id" text NOT NULL,
	"address" text NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"logo_id" text,
	"paper_size" text NOT NULL,
	"document_language" text NOT NULL,
	"document_title" text NOT NULL,
	"custom_document_title" text NOT NULL,
	"tax_label" text NOT NULL,
	"custom_tax_label" text NOT NULL,
	"currency" text NOT NULL,
	"default_tax_pct" integer NOT NULL,
	"estimate_prefix" text NOT NULL,
	"validity_days" integer,
	"terms" text NOT NULL,
	CONSTRAINT "companies_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "estimate_lines" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"type" text NOT NULL,
	"description" text NOT NULL,
	"unit" text NOT NULL,
	"qty" integer NOT NULL,
	"unit_price" bigint NOT NULL,
	"tax_pct" integer,
	"optional" boolean NOT NULL,
	"estimate_id" text NOT NULL,
	"section_id" text,
	"measurement" json,
	"sort" bigint NOT NULL,
	CONSTRAINT "estimate_lines_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "estimate_sections" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"estimate_id" text NOT NULL,
	"title" text NOT NULL,
	"sort" bigint NOT NULL,
	CONSTRAINT "estimate_sections_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "estimates" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"discount_pct" integer NOT NULL,
	"discount_amount" bigint,
	"tax_pct" integer NOT NULL,
	"tax_materials_only" boolean NOT NULL,
	"deposit_pct" integer,
	"deposit_amount" bigint,
	"currency" text NOT NULL,
	"hide_line_prices" boolean NOT NULL,
	"issue_date" text,
	"valid_until" text,
	"note" text NOT NULL,
	"terms" text,
	"job_id" text NOT NULL,
	"number" text NOT NULL,
	"sequence_number" integer NOT NULL,
	"status" text NOT NULL,
	"status_content_hash" text,
	"tax_edited" boolean NOT NULL,
	"sent_at" bigint,
	"created_at" bigint NOT NULL,
	CONSTRAINT "estimates_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "job_photos" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"media_id" text NOT NULL,
	"taken_at" bigint NOT NULL,
	"job_id" text NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "job_photos_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"title" text NOT NULL,
	"customer_name" text NOT NULL,
	"customer_phone" text NOT NULL,
	"customer_email" text NOT NULL,
	"customer_tax_id" text NOT NULL,
	"site_address" text NOT NULL,
	"billing_address" text NOT NULL,
	"notes" text NOT NULL,
	"start_date" text,
	"end_date" text,
	"stage" text NOT NULL,
	"not_won" boolean NOT NULL,
	"created_at" bigint NOT NULL,
	CONSTRAINT "jobs_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"mime_type" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"remote_key" text,
	CONSTRAINT "media_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "price_items" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"unit" text NOT NULL,
	"default_price" bigint NOT NULL,
	CONSTRAINT "price_items_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "replaced_versions" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"cause" text NOT NULL,
	"loser" json NOT NULL,
	CONSTRAINT "replaced_versions_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "sent_versions" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"estimate_id" text NOT NULL,
	"sent_at" bigint NOT NULL,
	"content_hash" text NOT NULL,
	"document" json NOT NULL,
	CONSTRAINT "sent_versions_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "service_records" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"tool_id" text NOT NULL,
	"date" text NOT NULL,
	"kind" text NOT NULL,
	"description" text NOT NULL,
	"cost" bigint NOT NULL,
	"provider" text NOT NULL,
	"open" boolean NOT NULL,
	CONSTRAINT "service_records_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "tool_events" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"tool_id" text NOT NULL,
	"at" bigint NOT NULL,
	"from_status" text NOT NULL,
	"to_status" text NOT NULL,
	"job_id" text,
	"job_title" text,
	"borrower_name" text,
	"note" text NOT NULL,
	CONSTRAINT "tool_events_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "tool_photos" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"media_id" text NOT NULL,
	"taken_at" bigint NOT NULL,
	"tool_id" text NOT NULL,
	CONSTRAINT "tool_photos_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "tools" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"json_length" integer NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"updated_by" text,
	"version_vector" json NOT NULL,
	"deleted" boolean NOT NULL,
	"children_digest" text,
	"name" text NOT NULL,
	"serial" text NOT NULL,
	"purchase_date" text,
	"purchase_price" bigint,
	"status" text NOT NULL,
	"job_id" text,
	"borrower_name" text,
	CONSTRAINT "tools_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_checkpoints" (
	"account_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"nonce" text NOT NULL,
	CONSTRAINT "sync_checkpoints_account_id_version_pk" PRIMARY KEY("account_id","version")
);
--> statement-breakpoint
CREATE TABLE "sync_states" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"nonce" text DEFAULT '0' NOT NULL,
	"row_count" integer DEFAULT 0 NOT NULL,
	"next_estimate_no" integer DEFAULT 1 NOT NULL,
	"minimum_estimate_no" integer DEFAULT 1 NOT NULL,
	"number_grants" json DEFAULT '[]'::json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimate_lines" ADD CONSTRAINT "estimate_lines_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimate_sections" ADD CONSTRAINT "estimate_sections_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_photos" ADD CONSTRAINT "job_photos_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_items" ADD CONSTRAINT "price_items_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_versions" ADD CONSTRAINT "replaced_versions_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_versions" ADD CONSTRAINT "sent_versions_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tool_events" ADD CONSTRAINT "tool_events_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tool_photos" ADD CONSTRAINT "tool_photos_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tools" ADD CONSTRAINT "tools_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_checkpoints" ADD CONSTRAINT "sync_checkpoints_account_id_sync_states_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."sync_states"("account_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_states" ADD CONSTRAINT "sync_states_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_account_id_index" ON "auth_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "companies_account_id_version_index" ON "companies" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "estimate_lines_account_id_version_index" ON "estimate_lines" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "estimate_sections_account_id_version_index" ON "estimate_sections" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "estimates_account_id_version_index" ON "estimates" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "job_photos_account_id_version_index" ON "job_photos" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "jobs_account_id_version_index" ON "jobs" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "media_account_id_version_index" ON "media" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "price_items_account_id_version_index" ON "price_items" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "replaced_versions_account_id_version_index" ON "replaced_versions" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "sent_versions_account_id_version_index" ON "sent_versions" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "service_records_account_id_version_index" ON "service_records" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "tool_events_account_id_version_index" ON "tool_events" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "tool_photos_account_id_version_index" ON "tool_photos" USING btree ("account_id","version");--> statement-breakpoint
CREATE INDEX "tools_account_id_version_index" ON "tools" USING btree ("account_id","version");