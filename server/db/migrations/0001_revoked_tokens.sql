CREATE TABLE "revoked_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"revoked_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
