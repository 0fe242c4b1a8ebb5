CREATE SEQUENCE "public"."order_numbers" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 10001 CACHE 1;--> statement-breakpoint
CREATE TABLE "ad_daily_counts" (
	"ad_id" uuid NOT NULL,
	"date" date NOT NULL,
	"impressions" integer NOT NULL,
	"clicks" integer NOT NULL,
	CONSTRAINT "ad_daily_counts_ad_id_date_pk" PRIMARY KEY("ad_id","date")
);
--> statement-breakpoint
CREATE TABLE "ad_views" (
	"date" date NOT NULL,
	"user_id" uuid NOT NULL,
	"ad_id" uuid NOT NULL,
	"clicked" boolean NOT NULL,
	CONSTRAINT "ad_views_user_id_date_ad_id_pk" PRIMARY KEY("user_id","date","ad_id")
);
--> statement-breakpoint
CREATE TABLE "ads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"advertiser_id" uuid NOT NULL,
	"company_name" text NOT NULL,
	"image_ref" uuid,
	"title" text NOT NULL,
	"folded_text" text NOT NULL,
	"target" text NOT NULL,
	"target_shop_id" uuid,
	"target_product_id" uuid,
	"start" date NOT NULL,
	"end" date NOT NULL,
	"audience" text NOT NULL,
	"budget" bigint NOT NULL,
	"price_per_thousand" bigint NOT NULL,
	"impressions" integer DEFAULT 0 NOT NULL,
	"clicks" integer DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"end_cause" text,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"charged_amount" bigint,
	CONSTRAINT "ads_within_budget" CHECK ("ads"."impressions" * "ads"."price_per_thousand" <= "ads"."budget" * 1000)
);
--> statement-breakpoint
CREATE TABLE "advertisers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"registration_number" text NOT NULL,
	"governorate" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"summary" jsonb NOT NULL,
	"folded_summary" text NOT NULL,
	"subject_user_id" uuid,
	"ref_id" text,
	"detail" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bill_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"provider" text NOT NULL,
	"provider_name" jsonb NOT NULL,
	"account_no" text NOT NULL,
	"amount" bigint NOT NULL,
	"bundle" jsonb,
	"status" text DEFAULT 'pending' NOT NULL,
	"provider_ref" text,
	"failure_reason" jsonb,
	"check_count" integer DEFAULT 0 NOT NULL,
	"last_reply" text,
	"next_check_at" timestamp (3) with time zone NOT NULL,
	"escalated_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bundles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"operator" text NOT NULL,
	"code" text NOT NULL,
	"name" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"kind" text NOT NULL,
	"price" bigint NOT NULL,
	"validity_days" integer NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"id" text PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"kind" text NOT NULL,
	"patterns" text[] NOT NULL,
	"min_amount" bigint NOT NULL,
	"max_amount" bigint NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_numbers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"account_no" text NOT NULL,
	"label" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"entry_count" bigint NOT NULL,
	"wallet_count" integer NOT NULL,
	"difference_count" integer NOT NULL,
	"differences" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_day_totals" (
	"account" text NOT NULL,
	"owner_id" uuid,
	"date" date NOT NULL,
	"currency" text NOT NULL,
	"kind" text NOT NULL,
	"credits" bigint NOT NULL,
	"debits" bigint NOT NULL,
	"entry_count" bigint NOT NULL,
	"last_entry_id" bigint NOT NULL,
	CONSTRAINT "ledger_day_totals_key" UNIQUE NULLS NOT DISTINCT("account","owner_id","date","currency","kind")
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account" text NOT NULL,
	"owner_id" uuid,
	"direction" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"reference" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallet_day_totals" (
	"owner_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"credits" bigint NOT NULL,
	"debits" bigint NOT NULL,
	"entry_count" bigint NOT NULL,
	CONSTRAINT "wallet_day_totals_owner_id_currency_date_pk" PRIMARY KEY("owner_id","currency","date")
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"governorate" text NOT NULL,
	"address" jsonb NOT NULL,
	"hours" jsonb NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cash_operations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"user_id" uuid,
	"branch_id" uuid,
	"teller_id" uuid,
	"requires_approval" boolean DEFAULT false NOT NULL,
	"decider_id" uuid,
	"rejection_reason" text,
	"deposit_id" uuid,
	"reversal_reason" text,
	"voucher_code" text,
	"expires_at" timestamp (3) with time zone,
	"remittance_id" uuid,
	"payee_id_type" text,
	"encrypted_payee_id_number" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	"effective_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" jsonb NOT NULL,
	"position" integer NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_search" (
	"product_id" uuid PRIMARY KEY NOT NULL,
	"title_word_count" integer NOT NULL,
	"title_vector" "tsvector" NOT NULL,
	"full_vector" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shop_id" uuid NOT NULL,
	"governorate" text NOT NULL,
	"category_id" uuid NOT NULL,
	"title" text NOT NULL,
	"folded_title" text NOT NULL,
	"description" text NOT NULL,
	"price" bigint NOT NULL,
	"previous_price" bigint,
	"stock" bigint NOT NULL,
	"ordered_count" bigint DEFAULT 0 NOT NULL,
	"options" jsonb NOT NULL,
	"is_low_in_stock" boolean GENERATED ALWAYS AS (stock <= 5 or options @@ '$[*].stock <= 5') STORED NOT NULL,
	"photos" jsonb NOT NULL,
	"active" boolean NOT NULL,
	"removal_reason" jsonb,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"rating_score" integer GENERATED ALWAYS AS ((rating_sum + 6)::bigint * 1000 / (rating_count + 2)) STORED NOT NULL,
	"request_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "products_stock_not_negative" CHECK ("products"."stock" >= 0 and not "products"."options" @@ '$[*].stock < 0')
);
--> statement-breakpoint
CREATE TABLE "search_terms" (
	"term" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_vector" "tsvector" DEFAULT '' NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"logo_ref" uuid,
	"status" text NOT NULL,
	"reason" text,
	"paused" boolean DEFAULT false NOT NULL,
	"governorate" text NOT NULL,
	"district" text NOT NULL,
	"landmark" text NOT NULL,
	"phone" text NOT NULL,
	"delivered_order_count" integer DEFAULT 0 NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"applied_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shops_ownerId_unique" UNIQUE("owner_id"),
	CONSTRAINT "shops_id_governorate_unique" UNIQUE("id","governorate")
);
--> statement-breakpoint
CREATE TABLE "delivery_routes" (
	"origin" text NOT NULL,
	"destination" text NOT NULL,
	"fee" bigint NOT NULL,
	"courier_pay" bigint NOT NULL,
	"usual_days" integer NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "delivery_routes_origin_destination_pk" PRIMARY KEY("origin","destination")
);
--> statement-breakpoint
CREATE TABLE "courier_cash_movements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"courier_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"cash_in_hand" bigint NOT NULL,
	"order_id" uuid,
	"branch_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "couriers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"application_id" uuid NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"governorates" text[] NOT NULL,
	"vehicle" text NOT NULL,
	"on_duty" boolean DEFAULT false NOT NULL,
	"cash_limit" bigint NOT NULL,
	"cash_in_hand" bigint DEFAULT 0 NOT NULL,
	"delivered_count" integer DEFAULT 0 NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"applied_at" timestamp (3) with time zone NOT NULL,
	"last_delivered_at" timestamp (3) with time zone,
	CONSTRAINT "couriers_on_duty_approved" CHECK (not "couriers"."on_duty" or "couriers"."status" = 'approved'),
	CONSTRAINT "couriers_cash_non_negative" CHECK ("couriers"."cash_in_hand" >= 0)
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"order_id" uuid PRIMARY KEY NOT NULL,
	"former_courier_ids" uuid[] DEFAULT '{}' NOT NULL,
	"excluded_courier_ids" uuid[] DEFAULT '{}' NOT NULL,
	"attempts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"failed_code_count" integer DEFAULT 0 NOT NULL,
	"proof_photo_ref" uuid,
	"due_at" timestamp (3) with time zone NOT NULL,
	"reassign_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "delivery_exceptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"order_id" uuid NOT NULL,
	"courier_id" uuid NOT NULL,
	"amount" bigint DEFAULT 0 NOT NULL,
	"reported_action" text,
	"photo_ref" uuid,
	"is_disputed" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"resolution" text,
	"reason" text,
	"payee_id" uuid,
	"paid_amount" bigint,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"courier_id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"earning" bigint NOT NULL,
	"rating" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trips_orderId_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "exchanges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"credit_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"from_currency" text NOT NULL,
	"from_amount" bigint NOT NULL,
	"to_currency" text NOT NULL,
	"to_amount" bigint NOT NULL,
	"buy_rate" integer,
	"sell_rate" integer,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consent_records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"is_granted" boolean NOT NULL,
	"notice_version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"installation_id" uuid NOT NULL,
	"model" text NOT NULL,
	"system" text NOT NULL,
	"app_version" text NOT NULL,
	"is_trusted" boolean NOT NULL,
	"last_sign_in_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"installation_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"pin_verifier" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"full_name" text DEFAULT '' NOT NULL,
	"folded_name" text DEFAULT '' NOT NULL,
	"dob" date,
	"country" text NOT NULL,
	"roles" text[] NOT NULL,
	"kyc_status" text DEFAULT 'pending_kyc' NOT NULL,
	"lang" text NOT NULL,
	"crash_reports" boolean DEFAULT true NOT NULL,
	"ad_measurement" boolean DEFAULT true NOT NULL,
	"notice_version" integer DEFAULT 0 NOT NULL,
	"pin_hash" text NOT NULL,
	"failed_pin_count" integer DEFAULT 0 NOT NULL,
	"pin_locked_until" timestamp (3) with time zone,
	"debits_held_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text,
	"reply" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"posting_id" uuid NOT NULL,
	"account" text NOT NULL,
	"owner_id" uuid,
	"currency" text NOT NULL,
	"amount" bigint NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"balance" bigint DEFAULT 0 NOT NULL,
	"frozen" boolean DEFAULT false NOT NULL,
	"closed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "wallets_user_id_currency_pk" PRIMARY KEY("user_id","currency"),
	CONSTRAINT "wallets_balance_non_negative" CHECK ("wallets"."balance" >= 0),
	CONSTRAINT "wallets_closed_is_empty" CHECK (not "wallets"."closed" or "wallets"."balance" = 0),
	CONSTRAINT "wallets_balance_safe_integer" CHECK ("wallets"."balance" <= 9007199254740991)
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"visibility" text NOT NULL,
	"content_type" text NOT NULL,
	"content_hash" text NOT NULL,
	"key_id" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "inbox_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"muted_kinds" text[] DEFAULT '{}' NOT NULL,
	"read_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" json NOT NULL,
	"path" text NOT NULL,
	"mentioned_user_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notices_user_id_created_at_id_pk" PRIMARY KEY("user_id","created_at","id")
);
--> statement-breakpoint
CREATE TABLE "sms_outbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ciphertext" "bytea" NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"governorate" text NOT NULL,
	"district" text NOT NULL,
	"landmark" text NOT NULL,
	"phone" text NOT NULL,
	"is_default" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "debt_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trader_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" bigint NOT NULL,
	"checkout_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"trader_id" uuid NOT NULL,
	"courier_id" uuid,
	"status" text NOT NULL,
	"items" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"commission" bigint NOT NULL,
	"pay_method" text NOT NULL,
	"cod_collected" bigint,
	"escrow_amount" bigint NOT NULL,
	"debt_repaid" bigint DEFAULT 0 NOT NULL,
	"origin" text NOT NULL,
	"destination" text NOT NULL,
	"delivery_fee" bigint NOT NULL,
	"courier_pay" bigint NOT NULL,
	"usual_days" integer NOT NULL,
	"address" jsonb,
	"note" text NOT NULL,
	"handover_code" text,
	"cancel_cause" text,
	"cancel_reason" text,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"ready_at" timestamp (3) with time zone,
	"picked_up_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "orders_number_unique" UNIQUE("number"),
	CONSTRAINT "orders_escrow_non_negative" CHECK ("orders"."escrow_amount" >= 0)
);
--> statement-breakpoint
CREATE TABLE "trader_debts" (
	"trader_id" uuid PRIMARY KEY NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "trader_debts_amount_non_negative" CHECK ("trader_debts"."amount" >= 0)
);
--> statement-breakpoint
CREATE TABLE "partner_messages" (
	"partner_id" uuid NOT NULL,
	"message_id" text NOT NULL,
	"fingerprint" text NOT NULL,
	"reply" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "partner_messages_partner_id_message_id_pk" PRIMARY KEY("partner_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "partners" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" json NOT NULL,
	"countries" text[] NOT NULL,
	"fee_basis_points" integer NOT NULL,
	"active" boolean NOT NULL,
	"api_url" text,
	"encrypted_secret" "bytea"
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"reason" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"next_check_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_snapshots" (
	"id" uuid PRIMARY KEY NOT NULL,
	"zone" text NOT NULL,
	"quotes" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recoveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_phone" text NOT NULL,
	"phone" text NOT NULL,
	"pin_hash" text NOT NULL,
	"spoken_digits" text NOT NULL,
	"is_known_device" boolean NOT NULL,
	"video_ref" uuid NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recovery_challenges" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_phone" text NOT NULL,
	"phone" text NOT NULL,
	"pin_hash" text NOT NULL,
	"spoken_digits" text NOT NULL,
	"is_known_device" boolean NOT NULL,
	"is_submitted" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"order_number" bigint NOT NULL,
	"buyer_id" uuid NOT NULL,
	"trader_id" uuid NOT NULL,
	"status" text NOT NULL,
	"items" jsonb NOT NULL,
	"amount" bigint NOT NULL,
	"trader_share" bigint NOT NULL,
	"reason" text NOT NULL,
	"photos" jsonb NOT NULL,
	"trader_note" text,
	"operator_note" text,
	"decided_by" text,
	"is_escalated" boolean DEFAULT false NOT NULL,
	"escalates_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "remittances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tracking_code" text NOT NULL,
	"channel" text NOT NULL,
	"partner_id" uuid,
	"partner_reference" text,
	"sender_id" uuid,
	"sender_name" text NOT NULL,
	"receiver_name" text NOT NULL,
	"receiver_phone" text NOT NULL,
	"collector_id" uuid,
	"payout_branch_id" uuid,
	"country" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"fee" bigint NOT NULL,
	"purpose" text,
	"status" text NOT NULL,
	"refunded_by" text,
	"refund_reason" text,
	"dispute_status" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"available_at" timestamp (3) with time zone,
	"paid_at" timestamp (3) with time zone,
	"refunded_at" timestamp (3) with time zone,
	"cancel_requested_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	"redirected_at" timestamp (3) with time zone,
	"next_poll_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"target" text NOT NULL,
	"target_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"publisher_id" uuid NOT NULL,
	"reported_text" text NOT NULL,
	"cause" text NOT NULL,
	"note" text NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"rating" integer NOT NULL,
	"text" text NOT NULL,
	"reply" text,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "company_contacts" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"phone" text NOT NULL,
	"email" text NOT NULL,
	"address" jsonb NOT NULL,
	"hours" jsonb NOT NULL,
	CONSTRAINT "company_contacts_singleton" CHECK ("company_contacts"."singleton")
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"key" text PRIMARY KEY NOT NULL,
	"value" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"from_user_id" uuid NOT NULL,
	"to_user_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "verification_cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"full_name" text NOT NULL,
	"dob" date,
	"document_type" text,
	"encrypted_document_number" "bytea",
	"document_number_hash" text,
	"document_expiry" date,
	"nationality" text,
	"country" text,
	"address" text,
	"id_photo_ref" uuid,
	"id_back_ref" uuid,
	"selfie_ref" uuid,
	"video_ref" uuid,
	"spoken_digits" text,
	"reason" text,
	"requested_item" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "verification_drafts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"full_name" text NOT NULL,
	"dob" date,
	"document_type" text,
	"encrypted_document_number" "bytea",
	"document_number_hash" text,
	"document_expiry" date,
	"nationality" text,
	"country" text,
	"address" text,
	"id_photo_ref" uuid,
	"id_back_ref" uuid,
	"selfie_ref" uuid,
	"video_ref" uuid,
	"spoken_digits" text,
	"items" text[] NOT NULL,
	"completed_items" text[] NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ad_daily_counts" ADD CONSTRAINT "ad_daily_counts_ad_id_ads_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_views" ADD CONSTRAINT "ad_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_views" ADD CONSTRAINT "ad_views_ad_id_ads_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ads" ADD CONSTRAINT "ads_advertiser_id_users_id_fk" FOREIGN KEY ("advertiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advertisers" ADD CONSTRAINT "advertisers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_numbers" ADD CONSTRAINT "saved_numbers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_operations" ADD CONSTRAINT "cash_operations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_operations" ADD CONSTRAINT "cash_operations_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_operations" ADD CONSTRAINT "cash_operations_teller_id_users_id_fk" FOREIGN KEY ("teller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_operations" ADD CONSTRAINT "cash_operations_decider_id_users_id_fk" FOREIGN KEY ("decider_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_operations" ADD CONSTRAINT "cash_operations_remittance_id_remittances_id_fk" FOREIGN KEY ("remittance_id") REFERENCES "public"."remittances"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_search" ADD CONSTRAINT "product_search_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_shop_fk" FOREIGN KEY ("shop_id","governorate") REFERENCES "public"."shops"("id","governorate") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courier_cash_movements" ADD CONSTRAINT "courier_cash_movements_courier_id_users_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courier_cash_movements" ADD CONSTRAINT "courier_cash_movements_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courier_cash_movements" ADD CONSTRAINT "courier_cash_movements_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "couriers" ADD CONSTRAINT "couriers_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_exceptions" ADD CONSTRAINT "delivery_exceptions_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_exceptions" ADD CONSTRAINT "delivery_exceptions_courier_id_users_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_exceptions" ADD CONSTRAINT "delivery_exceptions_payee_id_users_id_fk" FOREIGN KEY ("payee_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_courier_id_users_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exchanges" ADD CONSTRAINT "exchanges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consent_records" ADD CONSTRAINT "consent_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_records" ADD CONSTRAINT "idempotency_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_states" ADD CONSTRAINT "inbox_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_payments" ADD CONSTRAINT "debt_payments_trader_id_users_id_fk" FOREIGN KEY ("trader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_courier_id_users_id_fk" FOREIGN KEY ("courier_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trader_debts" ADD CONSTRAINT "trader_debts_trader_id_users_id_fk" FOREIGN KEY ("trader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_messages" ADD CONSTRAINT "partner_messages_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recoveries" ADD CONSTRAINT "recoveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovery_challenges" ADD CONSTRAINT "recovery_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_trader_id_users_id_fk" FOREIGN KEY ("trader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remittances" ADD CONSTRAINT "remittances_partner_id_partners_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."partners"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remittances" ADD CONSTRAINT "remittances_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "remittances" ADD CONSTRAINT "remittances_collector_id_users_id_fk" FOREIGN KEY ("collector_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_publisher_id_users_id_fk" FOREIGN KEY ("publisher_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_user_id_users_id_fk" FOREIGN KEY ("from_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_user_id_users_id_fk" FOREIGN KEY ("to_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_cases" ADD CONSTRAINT "verification_cases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_drafts" ADD CONSTRAINT "verification_drafts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ad_views_date_index" ON "ad_views" USING btree ("date");--> statement-breakpoint
CREATE INDEX "ads_advertiser_id_created_at_id_index" ON "ads" USING btree ("advertiser_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ads_status_id_index" ON "ads" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "ads_folded_text_index" ON "ads" USING gin ("folded_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "ads_end_index" ON "ads" USING btree ("end") WHERE "ads"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "audit_events_created_at_id_index" ON "audit_events" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_subject_user_id_created_at_index" ON "audit_events" USING btree ("subject_user_id","created_at");--> statement-breakpoint
CREATE INDEX "audit_events_operator_id_created_at_index" ON "audit_events" USING btree ("operator_id","created_at");--> statement-breakpoint
CREATE INDEX "audit_events_ref_id_index" ON "audit_events" USING btree ("ref_id") WHERE "audit_events"."detail" is not null;--> statement-breakpoint
CREATE INDEX "audit_events_folded_summary_detail_index" ON "audit_events" USING gin ("folded_summary" gin_trgm_ops,"detail" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "bill_payments_user_id_kind_created_at_id_index" ON "bill_payments" USING btree ("user_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "bill_payments_activity_status_index" ON "bill_payments" USING btree ("user_id","kind",(case "status" when 'success' then 'completed' else "status" end),"created_at","id") WHERE (case "bill_payments"."status" when 'success' then 'completed' else "bill_payments"."status" end) <> 'completed';--> statement-breakpoint
CREATE INDEX "bill_payments_account_no_index" ON "bill_payments" USING btree ("account_no");--> statement-breakpoint
CREATE INDEX "bill_payments_next_check_at_index" ON "bill_payments" USING btree ("next_check_at") WHERE "bill_payments"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "bill_payments_escalated_account_no_index" ON "bill_payments" USING gin ("account_no" gin_trgm_ops) WHERE "bill_payments"."escalated_at" is not null;--> statement-breakpoint
CREATE INDEX "bill_payments_escalated_index" ON "bill_payments" USING btree ("id") WHERE "bill_payments"."escalated_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "bundles_code_unique" ON "bundles" USING btree ("operator","code");--> statement-breakpoint
CREATE UNIQUE INDEX "saved_numbers_user_id_provider_account_no_index" ON "saved_numbers" USING btree ("user_id","provider","account_no");--> statement-breakpoint
CREATE INDEX "saved_numbers_account_no_index" ON "saved_numbers" USING btree ("account_no");--> statement-breakpoint
CREATE INDEX "ledger_day_totals_last_entry_id_index" ON "ledger_day_totals" USING btree ("last_entry_id");--> statement-breakpoint
CREATE INDEX "settlements_owner_id_id_index" ON "settlements" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "cash_operations_user_id_type_created_at_id_index" ON "cash_operations" USING btree ("user_id","type","created_at","id");--> statement-breakpoint
CREATE INDEX "cash_operations_activity_status_index" ON "cash_operations" USING btree ("user_id","type",(case "status" when 'reversed' then 'completed' when 'rejected' then 'failed' when 'expired' then 'cancelled' else "status" end),"created_at","id") WHERE (case "cash_operations"."status" when 'reversed' then 'completed' when 'rejected' then 'failed' when 'expired' then 'cancelled' else "cash_operations"."status" end) <> 'completed';--> statement-breakpoint
CREATE INDEX "cash_operations_branch_id_effective_at_id_index" ON "cash_operations" USING btree ("branch_id","effective_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "cash_operations_voucher_code_index" ON "cash_operations" USING btree ("voucher_code") WHERE "cash_operations"."voucher_code" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "cash_operations_remittance_id_index" ON "cash_operations" USING btree ("remittance_id") WHERE "cash_operations"."remittance_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "cash_operations_deposit_id_index" ON "cash_operations" USING btree ("deposit_id") WHERE "cash_operations"."deposit_id" is not null and "cash_operations"."status" <> 'rejected';--> statement-breakpoint
CREATE INDEX "cash_operations_expires_at_index" ON "cash_operations" USING btree ("expires_at") WHERE "cash_operations"."type" = 'withdrawal' and "cash_operations"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "cash_operations_case_index" ON "cash_operations" USING btree ("id") WHERE "cash_operations"."requires_approval";--> statement-breakpoint
CREATE INDEX "cash_operations_open_case_index" ON "cash_operations" USING btree ("id") WHERE "cash_operations"."requires_approval" and "cash_operations"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "favourites_user_id_product_id_index" ON "favourites" USING btree ("user_id","product_id");--> statement-breakpoint
CREATE INDEX "favourites_user_id_id_index" ON "favourites" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "product_search_full_vector_index" ON "product_search" USING gin ("full_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "products_shop_id_id_index" ON "products" USING btree ("shop_id","id");--> statement-breakpoint
CREATE INDEX "products_low_stock_index" ON "products" USING btree ("shop_id","id") WHERE "products"."active" and "products"."is_low_in_stock";--> statement-breakpoint
CREATE INDEX "products_archived_index" ON "products" USING btree ("shop_id","id") WHERE not "products"."active";--> statement-breakpoint
CREATE UNIQUE INDEX "products_shop_id_request_id_index" ON "products" USING btree ("shop_id","request_id") WHERE "products"."request_id" is not null;--> statement-breakpoint
CREATE INDEX "products_price_id_index" ON "products" USING btree ("price","id") WHERE "products"."active";--> statement-breakpoint
CREATE INDEX "products_rating_score_id_index" ON "products" USING btree ("rating_score","id") WHERE "products"."active";--> statement-breakpoint
CREATE INDEX "products_governorate_id_index" ON "products" USING btree ("governorate","id") WHERE "products"."active";--> statement-breakpoint
CREATE INDEX "products_governorate_price_id_index" ON "products" USING btree ("governorate","price","id") WHERE "products"."active";--> statement-breakpoint
CREATE INDEX "products_governorate_rating_score_id_index" ON "products" USING btree ("governorate","rating_score","id") WHERE "products"."active";--> statement-breakpoint
CREATE INDEX "products_category_id_id_index" ON "products" USING btree ("category_id","id") WHERE "products"."active";--> statement-breakpoint
CREATE INDEX "products_category_id_price_id_index" ON "products" USING btree ("category_id","price","id") WHERE "products"."active";--> statement-breakpoint
CREATE INDEX "products_category_id_rating_score_id_index" ON "products" USING btree ("category_id","rating_score","id") WHERE "products"."active";--> statement-breakpoint
CREATE INDEX "shops_status_id_index" ON "shops" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "shops_name_vector_index" ON "shops" USING gin ("name_vector") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "courier_cash_movements_courier_id_id_index" ON "courier_cash_movements" USING btree ("courier_id","id");--> statement-breakpoint
CREATE INDEX "courier_wallet_hand_ins_index" ON "courier_cash_movements" USING btree ("courier_id","created_at","id") WHERE "courier_cash_movements"."kind" = 'wallet_hand_in';--> statement-breakpoint
CREATE INDEX "couriers_application_id_index" ON "couriers" USING btree ("application_id");--> statement-breakpoint
CREATE INDEX "couriers_status_application_id_index" ON "couriers" USING btree ("status","application_id");--> statement-breakpoint
CREATE INDEX "couriers_on_duty_id_index" ON "couriers" USING btree ("on_duty","id");--> statement-breakpoint
CREATE INDEX "deliveries_reassign_at_index" ON "deliveries" USING btree ("reassign_at") WHERE "deliveries"."reassign_at" is not null;--> statement-breakpoint
CREATE INDEX "delivery_exceptions_status_id_index" ON "delivery_exceptions" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "delivery_exceptions_order_id_index" ON "delivery_exceptions" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "delivery_exceptions_courier_id_id_index" ON "delivery_exceptions" USING btree ("courier_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "delivery_exceptions_open_index" ON "delivery_exceptions" USING btree ("courier_id","kind","order_id") WHERE "delivery_exceptions"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "delivery_exceptions_payee_id_decided_at_id_index" ON "delivery_exceptions" USING btree ("payee_id","decided_at","id") WHERE "delivery_exceptions"."payee_id" is not null;--> statement-breakpoint
CREATE INDEX "trips_courier_id_created_at_id_index" ON "trips" USING btree ("courier_id","created_at","id");--> statement-breakpoint
CREATE INDEX "exchanges_user_id_created_at_id_index" ON "exchanges" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "exchanges_user_id_created_at_credit_id_index" ON "exchanges" USING btree ("user_id","created_at","credit_id");--> statement-breakpoint
CREATE INDEX "consent_records_user_id_id_index" ON "consent_records" USING btree ("user_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "devices_user_id_installation_id_index" ON "devices" USING btree ("user_id","installation_id");--> statement-breakpoint
CREATE INDEX "devices_installation_id_index" ON "devices" USING btree ("installation_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "users_phone_index" ON "users" USING btree ("phone") WHERE "users"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "users_folded_name_phone_index" ON "users" USING gin ("folded_name" gin_trgm_ops,"phone" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_extra_roles_index" ON "users" USING btree ("id") WHERE cardinality("users"."roles") > 1;--> statement-breakpoint
CREATE INDEX "ledger_entries_owner_id_account_currency_created_at_index" ON "ledger_entries" USING btree ("owner_id","account","currency","created_at") WHERE "ledger_entries"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_created_at_index" ON "ledger_entries" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "files_owner_id_id_index" ON "files" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "files_content_hash_index" ON "files" USING btree ("content_hash");--> statement-breakpoint
CREATE INDEX "files_expires_at_index" ON "files" USING btree ("expires_at") WHERE "files"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "notices_mentioned_user_id_index" ON "notices" USING btree ("mentioned_user_id") WHERE "notices"."mentioned_user_id" is not null;--> statement-breakpoint
CREATE INDEX "sms_outbox_next_attempt_at_index" ON "sms_outbox" USING btree ("next_attempt_at");--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "debt_payments_trader_id_created_at_id_index" ON "debt_payments" USING btree ("trader_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_created_at_id_index" ON "orders" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_activity_status_index" ON "orders" USING btree ("buyer_id","pay_method",(case "status" when 'delivered' then 'completed' when 'cancelled' then 'cancelled' else 'pending' end),"created_at","id") WHERE (case "orders"."status" when 'delivered' then 'completed' when 'cancelled' then 'cancelled' else 'pending' end) <> 'completed';--> statement-breakpoint
CREATE INDEX "orders_open_index" ON "orders" USING btree ("buyer_id","created_at","id") WHERE "orders"."status" not in ('delivered', 'cancelled');--> statement-breakpoint
CREATE INDEX "orders_unsettled_index" ON "orders" USING btree ("buyer_id") WHERE "orders"."status" <> 'cancelled' and "orders"."settled_at" is null;--> statement-breakpoint
CREATE INDEX "orders_checkout_id_index" ON "orders" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "orders_trader_id_created_at_id_index" ON "orders" USING btree ("trader_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_trader_id_status_created_at_id_index" ON "orders" USING btree ("trader_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_sales_index" ON "orders" USING btree ("trader_id","settled_at","id") WHERE "orders"."status" <> 'cancelled';--> statement-breakpoint
CREATE INDEX "orders_expires_at_index" ON "orders" USING btree ("expires_at") WHERE "orders"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "orders_open_jobs_index" ON "orders" USING btree ("id") WHERE "orders"."status" in ('ready', 'picked_up');--> statement-breakpoint
CREATE INDEX "orders_courier_load_index" ON "orders" USING btree ("courier_id","id","pay_method","total") WHERE "orders"."status" in ('ready', 'picked_up');--> statement-breakpoint
CREATE INDEX "orders_unassigned_index" ON "orders" USING btree ("origin","id") WHERE "orders"."status" = 'ready' and "orders"."courier_id" is null;--> statement-breakpoint
CREATE INDEX "rate_limit_windows_expires_at_index" ON "rate_limit_windows" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "deletion_requests_user_id_id_index" ON "deletion_requests" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "deletion_requests_stage_id_index" ON "deletion_requests" USING btree ("stage","id");--> statement-breakpoint
CREATE INDEX "deletion_requests_next_check_at_index" ON "deletion_requests" USING btree ("next_check_at") WHERE "deletion_requests"."stage" = 'approved';--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_user_id_index" ON "deletion_requests" USING btree ("user_id") WHERE "deletion_requests"."stage" in ('pending', 'approved');--> statement-breakpoint
CREATE INDEX "rate_snapshots_created_at_index" ON "rate_snapshots" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "recoveries_user_id_id_index" ON "recoveries" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "recoveries_status_id_index" ON "recoveries" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "recovery_challenges_user_id_index" ON "recovery_challenges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recovery_challenges_expires_at_index" ON "recovery_challenges" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "refunds_order_id_id_index" ON "refunds" USING btree ("order_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "refunds_order_id_index" ON "refunds" USING btree ("order_id") WHERE "refunds"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "refunds_buyer_id_closed_at_id_index" ON "refunds" USING btree ("buyer_id","closed_at","id");--> statement-breakpoint
CREATE INDEX "refunds_trader_id_closed_at_id_index" ON "refunds" USING btree ("trader_id","closed_at","id");--> statement-breakpoint
CREATE INDEX "refunds_status_id_index" ON "refunds" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "refunds_order_number_index" ON "refunds" USING btree ("order_number");--> statement-breakpoint
CREATE INDEX "refunds_id_index" ON "refunds" USING btree ("id") WHERE "refunds"."is_escalated";--> statement-breakpoint
CREATE INDEX "refunds_escalates_at_index" ON "refunds" USING btree ("escalates_at") WHERE "refunds"."escalates_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "remittances_tracking_code_index" ON "remittances" USING btree ("tracking_code");--> statement-breakpoint
CREATE UNIQUE INDEX "remittances_partner_id_partner_reference_index" ON "remittances" USING btree ("partner_id","partner_reference") WHERE "remittances"."sender_id" is null and "remittances"."refunded_by" is distinct from 'operator';--> statement-breakpoint
CREATE INDEX "remittances_partner_reference_index" ON "remittances" USING btree ("partner_reference") WHERE "remittances"."partner_reference" is not null;--> statement-breakpoint
CREATE INDEX "remittances_sender_id_created_at_id_index" ON "remittances" USING btree ("sender_id","created_at","id");--> statement-breakpoint
CREATE INDEX "remittances_activity_status_index" ON "remittances" USING btree ("sender_id",(case "status" when 'paid' then 'completed' when 'cancelled' then 'cancelled' when 'failed' then 'failed' else 'pending' end),"created_at","id") WHERE (case "remittances"."status" when 'paid' then 'completed' when 'cancelled' then 'cancelled' when 'failed' then 'failed' else 'pending' end) <> 'completed';--> statement-breakpoint
CREATE INDEX "remittances_collector_id_paid_at_id_index" ON "remittances" USING btree ("collector_id","paid_at","id") WHERE "remittances"."collector_id" is not null;--> statement-breakpoint
CREATE INDEX "remittances_receiver_phone_status_id_index" ON "remittances" USING btree ("receiver_phone","status","id");--> statement-breakpoint
CREATE INDEX "remittances_expiry_index" ON "remittances" USING btree ("created_at") WHERE "remittances"."channel" = 'own' and "remittances"."status" = 'available';--> statement-breakpoint
CREATE INDEX "remittances_reminder_index" ON "remittances" USING btree ("created_at") WHERE "remittances"."channel" = 'own' and "remittances"."status" = 'available' and "remittances"."reminded_at" is null;--> statement-breakpoint
CREATE INDEX "remittances_next_poll_at_index" ON "remittances" USING btree ("next_poll_at") WHERE "remittances"."next_poll_at" is not null;--> statement-breakpoint
CREATE INDEX "remittances_inbound_index" ON "remittances" USING btree ("id") WHERE "remittances"."sender_id" is null;--> statement-breakpoint
CREATE INDEX "remittances_outbound_index" ON "remittances" USING btree ("id") WHERE "remittances"."channel" = 'partner' and "remittances"."sender_id" is not null;--> statement-breakpoint
CREATE INDEX "remittances_open_case_index" ON "remittances" USING btree ("id") WHERE "remittances"."channel" = 'partner' and "remittances"."sender_id" is not null and ("remittances"."status" in ('created', 'sent', 'available') or "remittances"."dispute_status" is not distinct from 'open');--> statement-breakpoint
CREATE INDEX "reports_status_id_index" ON "reports" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_publisher_id_index" ON "reports" USING btree ("publisher_id");--> statement-breakpoint
CREATE INDEX "reports_product_id_index" ON "reports" USING btree ("product_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_target_id_reporter_id_index" ON "reports" USING btree ("target_id","reporter_id") WHERE "reports"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_author_id_product_id_index" ON "reviews" USING btree ("author_id","product_id");--> statement-breakpoint
CREATE INDEX "reviews_product_id_id_index" ON "reviews" USING btree ("product_id","id");--> statement-breakpoint
CREATE INDEX "reviews_shop_id_id_index" ON "reviews" USING btree ("shop_id","id");--> statement-breakpoint
CREATE INDEX "reviews_unanswered_index" ON "reviews" USING btree ("shop_id","id") WHERE "reviews"."reply" is null;--> statement-breakpoint
CREATE INDEX "transfers_from_user_id_created_at_id_index" ON "transfers" USING btree ("from_user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "transfers_to_user_id_created_at_id_index" ON "transfers" USING btree ("to_user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "verification_cases_user_id_id_index" ON "verification_cases" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "verification_cases_status_id_index" ON "verification_cases" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "verification_cases_document_number_hash_index" ON "verification_cases" USING btree ("document_number_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "verification_cases_user_id_index" ON "verification_cases" USING btree ("user_id") WHERE "verification_cases"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "verification_drafts_expires_at_index" ON "verification_drafts" USING btree ("expires_at");