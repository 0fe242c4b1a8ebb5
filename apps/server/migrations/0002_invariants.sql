-- Rejects an unbalanced posting and applies wallet entries to balances.
-- Wallets are locked in key order, so concurrent postings cannot deadlock.
CREATE FUNCTION apply_ledger_entries() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  IF EXISTS (SELECT FROM inserted GROUP BY posting_id, currency HAVING sum(amount) <> 0) THEN
    RAISE check_violation USING
      MESSAGE = 'The entries of a posting must sum to zero in each currency',
      CONSTRAINT = 'ledger_entries_balanced';
  END IF;

  FOR change IN
    SELECT owner_id, currency, sum(amount)::bigint AS amount FROM inserted
    WHERE account = 'wallet' GROUP BY owner_id, currency ORDER BY owner_id, currency
  LOOP
    UPDATE wallets SET balance = balance + change.amount
    WHERE user_id = change.owner_id AND currency = change.currency
      AND (change.amount >= 0 OR NOT frozen);
    IF NOT FOUND THEN
      RAISE check_violation USING
        MESSAGE = 'The wallet of an entry is frozen or does not exist',
        CONSTRAINT = 'wallets_not_frozen';
    END IF;
  END LOOP;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER apply_ledger_entries AFTER INSERT ON ledger_entries
REFERENCING NEW TABLE AS inserted FOR EACH STATEMENT EXECUTE FUNCTION apply_ledger_entries();
--> statement-breakpoint
CREATE FUNCTION reject_second_settlement() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING
    MESSAGE = 'The status of a settled bill payment is final',
    CONSTRAINT = 'bill_payments_settled_once';
END $$;
--> statement-breakpoint
CREATE TRIGGER reject_second_settlement BEFORE UPDATE OF status ON bill_payments FOR EACH ROW
WHEN (OLD.status <> 'pending') EXECUTE FUNCTION reject_second_settlement();
--> statement-breakpoint
CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = format('Table %s is append-only', TG_TABLE_NAME);
END $$;
--> statement-breakpoint
CREATE TRIGGER reject_modification BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON audit_events
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
-- The only permitted update is erasure setting detail to null.
CREATE TRIGGER reject_update BEFORE UPDATE ON audit_events FOR EACH ROW
WHEN (to_jsonb(NEW) <> to_jsonb(OLD) || '{"detail": null}')
EXECUTE FUNCTION reject_modification();
