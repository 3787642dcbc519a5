CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"paid_until" timestamp with time zone,
	"ai_style" text DEFAULT 'balanced' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	CONSTRAINT "accounts_authSubject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"day" date NOT NULL,
	"ai_requests" integer NOT NULL,
	"reset_at" timestamp with time zone NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dictionaries" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "dictionaries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source" text NOT NULL,
	"lang" text NOT NULL,
	"gloss_lang" text NOT NULL,
	CONSTRAINT "dictionaries_lang_glossLang_source_unique" UNIQUE("lang","gloss_lang","source")
);
--> statement-breakpoint
CREATE TABLE "dictionary_entries" (
	"dictionary_id" integer NOT NULL,
	"lang" text NOT NULL,
	"key" text NOT NULL,
	"gloss_lang" text NOT NULL,
	"headword" text NOT NULL,
	"reading" text,
	"score" smallint NOT NULL,
	"sources" json NOT NULL,
	"senses" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dictionary_forms" (
	"dictionary_id" integer NOT NULL,
	"lang" text NOT NULL,
	"form" text NOT NULL,
	"entry_key" text NOT NULL,
	"part_of_speech" text,
	"reading" text,
	"penalty" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dictionary_phrases" (
	"dictionary_id" integer NOT NULL,
	"lang" text NOT NULL,
	"first_word" text NOT NULL,
	"last_word" text NOT NULL,
	"pattern" text NOT NULL,
	"entry_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid,
	"status" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"content_type" text DEFAULT 'application/octet-stream' NOT NULL,
	"lease_expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "subscriptions_account_id_index" ON "subscriptions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "dictionary_entries_key_lang_index" ON "dictionary_entries" USING btree ("key" text_pattern_ops,"lang" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "dictionary_entries_dictionary_id_index" ON "dictionary_entries" USING brin ("dictionary_id");--> statement-breakpoint
CREATE INDEX "dictionary_forms_form_lang_index" ON "dictionary_forms" USING btree ("form" text_pattern_ops,"lang" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "dictionary_forms_dictionary_id_index" ON "dictionary_forms" USING brin ("dictionary_id");--> statement-breakpoint
CREATE INDEX "dictionary_phrases_first_word_last_word_index" ON "dictionary_phrases" USING btree ("first_word" text_pattern_ops,"last_word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "dictionary_phrases_dictionary_id_index" ON "dictionary_phrases" USING brin ("dictionary_id");--> statement-breakpoint
CREATE INDEX "media_files_account_id_index" ON "media_files" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "media_files_cleanup_index" ON "media_files" USING btree ("status") WHERE "media_files"."status" <> 'stored';