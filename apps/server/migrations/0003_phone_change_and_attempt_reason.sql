ALTER TABLE "delivery_exceptions" ADD COLUMN "attempt_reason" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "phone_changed_at" timestamp (3) with time zone;