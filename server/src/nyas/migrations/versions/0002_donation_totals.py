"""Keep the daily, campaign and donor totals in step with the donations table.

One statement-level trigger is the only writer of the totals, so they follow inserts, edits, voids,
merges and imports alike. A bulk write locks the totals only from the end of its statement.
"""

from alembic import op

revision = "0002"
down_revision = "0001"

# Each new row counts +1 and each old row -1. Rows are upserted in key order, so that two
# simultaneous statements cannot deadlock.
UPSERT_TOTALS = """
    INSERT INTO daily_totals AS t (date, method, donation_count, total_amount)
    SELECT date, method, sum(sign), sum(sign * amount) FROM {changes} AS c
    WHERE NOT voided GROUP BY 1, 2 HAVING sum(sign) <> 0 OR sum(sign * amount) <> 0 ORDER BY 1, 2
    ON CONFLICT (date, method) DO UPDATE SET {additions};

    INSERT INTO campaign_totals AS t (campaign_id, donation_count, total_amount)
    SELECT campaign_id, sum(sign), sum(sign * amount) FROM {changes} AS c
    WHERE NOT voided AND campaign_id IS NOT NULL
    GROUP BY 1 HAVING sum(sign) <> 0 OR sum(sign * amount) <> 0 ORDER BY 1
    ON CONFLICT (campaign_id) DO UPDATE SET {additions};

    INSERT INTO donor_totals AS t (donor_id, donation_count, total_amount)
    SELECT donor_id, sum(sign), sum(sign * amount) FROM {changes} AS c
    WHERE NOT voided AND donor_id IS NOT NULL
    GROUP BY 1 HAVING sum(sign) <> 0 OR sum(sign * amount) <> 0 ORDER BY 1
    ON CONFLICT (donor_id) DO UPDATE SET {additions};
"""
ADDITIONS = """
    donation_count = t.donation_count + excluded.donation_count,
    total_amount = t.total_amount + excluded.total_amount
"""
INSERTED_ROWS = "(SELECT 1 AS sign, * FROM new_rows)"
UPDATED_ROWS = "(SELECT 1 AS sign, * FROM new_rows UNION ALL SELECT -1, * FROM old_rows)"


def upgrade() -> None:
    op.execute(f"""
        CREATE FUNCTION update_donation_totals() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF TG_OP = 'INSERT' THEN
                {UPSERT_TOTALS.format(changes=INSERTED_ROWS, additions=ADDITIONS)}
            ELSE
                {UPSERT_TOTALS.format(changes=UPDATED_ROWS, additions=ADDITIONS)}
            END IF;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER update_totals_after_insert AFTER INSERT ON donations
        REFERENCING NEW TABLE AS new_rows
        FOR EACH STATEMENT EXECUTE FUNCTION update_donation_totals()
    """)
    op.execute("""
        CREATE TRIGGER update_totals_after_update AFTER UPDATE ON donations
        REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
        FOR EACH STATEMENT EXECUTE FUNCTION update_donation_totals()
    """)
