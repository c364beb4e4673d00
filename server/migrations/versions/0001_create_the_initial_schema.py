"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "bank_references",
        sa.Column("utr", sa.Text(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("utr", name=op.f("bank_references_pkey")),
    )
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_email_confirmed", sa.Boolean(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("licence_no", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("partner", "operator", name="partnerrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                "suspended",
                name="partnerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("disabled_mail_categories", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removal_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_erased", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("partners_pkey")),
    )
    op.create_index(
        op.f("partners_email_idx"),
        "partners",
        ["email"],
        unique=True,
        postgresql_where=sa.text("NOT is_erased"),
    )
    op.create_index(op.f("partners_removal_at_idx"), "partners", ["removal_at"], unique=False)
    op.create_index(
        op.f("partners_search_text_idx"),
        "partners",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("partners_status_submitted_at_id_idx"),
        "partners",
        ["status", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "client_request",
                "code_request",
                "wrong_code",
                "email_change",
                "statement_request",
                name="limitedaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("rate_limit_events_pkey")),
    )
    op.create_index(
        op.f("rate_limit_events_created_at_idx"), "rate_limit_events", ["created_at"], unique=False
    )
    op.create_index(
        op.f("rate_limit_events_subject_action_created_at_idx"),
        "rate_limit_events",
        ["subject", "action", "created_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("sign_in_codes_pkey")),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["partners.id"], name=op.f("audit_events_operator_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("audit_events_pkey")),
    )
    op.create_index(
        op.f("audit_events_subject_id_idx"), "audit_events", ["subject_id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("auth_sessions_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_sessions_pkey")),
    )
    op.create_index(
        op.f("auth_sessions_expires_at_idx"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("auth_sessions_partner_id_idx"), "auth_sessions", ["partner_id"], unique=False
    )
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "done", name="deletionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("deletion_requests_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("deletion_requests_pkey")),
        sa.UniqueConstraint("partner_id", name=op.f("deletion_requests_partner_id_key")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("route", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("idempotency_keys_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("partner_id", "route", "key", name=op.f("idempotency_keys_pkey")),
    )
    op.create_index(
        op.f("idempotency_keys_created_at_idx"), "idempotency_keys", ["created_at"], unique=False
    )
    op.create_table(
        "outbox_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("csv_filename", sa.Text(), nullable=True),
        sa.Column("csv_content", sa.LargeBinary(), nullable=True),
        sa.Column("throttle_key", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("outbox_entries_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("outbox_entries_pkey")),
    )
    op.create_index(
        op.f("outbox_entries_created_at_idx"), "outbox_entries", ["created_at"], unique=False
    )
    op.create_index(
        op.f("outbox_entries_next_attempt_at_idx"),
        "outbox_entries",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("outbox_entries_partner_id_throttle_key_created_at_idx"),
        "outbox_entries",
        ["partner_id", "throttle_key", "created_at"],
        unique=False,
    )
    op.create_table(
        "vehicles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("make", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("variant", sa.Text(), nullable=True),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("kilometres", sa.Integer(), nullable=False),
        sa.Column(
            "fuel_type",
            sa.Enum(
                "petrol", "electric", "cng", "other", name="fueltype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("owners", sa.Integer(), nullable=False),
        sa.Column("registration_year", sa.Integer(), nullable=True),
        sa.Column("inspection", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("model_key", sa.Text(), nullable=False),
        sa.Column("was_listed", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["partners.id"], name=op.f("vehicles_created_by_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("vehicles_pkey")),
    )
    op.create_index(
        "vehicles_city_idx", "vehicles", [sa.literal_column("lower(city)")], unique=False
    )
    op.create_index(
        op.f("vehicles_created_at_idx"),
        "vehicles",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT was_listed"),
    )
    op.create_index(op.f("vehicles_kilometres_idx"), "vehicles", ["kilometres"], unique=False)
    op.create_index(
        "vehicles_make_idx", "vehicles", [sa.literal_column("lower(make)")], unique=False
    )
    op.create_index(op.f("vehicles_model_key_idx"), "vehicles", ["model_key"], unique=False)
    op.create_index(
        op.f("vehicles_search_text_idx"),
        "vehicles",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("vehicles_year_idx"), "vehicles", ["year"], unique=False)
    op.create_table(
        "wallets",
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("held", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("0 <= held AND held <= total", name=op.f("wallets_balance_check")),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("wallets_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("partner_id", name=op.f("wallets_pkey")),
    )
    op.create_table(
        "auctions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "lot_number", sa.Integer(), sa.Identity(always=False, start=1001), nullable=False
        ),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "live",
                "closed",
                "cancelled",
                name="auctionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("base_price", sa.Integer(), nullable=False),
        sa.Column("market_value", sa.Integer(), nullable=False),
        sa.Column("min_increment", sa.Integer(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("original_end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("highest_bid", sa.Integer(), nullable=True),
        sa.Column("highest_bidder_id", sa.Uuid(), nullable=True),
        sa.Column("leader_maximum", sa.Integer(), nullable=True),
        sa.Column("leader_deposit", sa.Integer(), nullable=False),
        sa.Column("bid_count", sa.Integer(), nullable=False),
        sa.Column("winner_id", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.Column("is_reminder_sent", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "(highest_bid IS NULL) = (highest_bidder_id IS NULL)",
            name=op.f("auctions_highest_bidder_check"),
        ),
        sa.CheckConstraint(
            "0 < base_price AND base_price <= market_value", name=op.f("auctions_prices_check")
        ),
        sa.CheckConstraint("base_price <= highest_bid", name=op.f("auctions_highest_bid_check")),
        sa.CheckConstraint(
            "highest_bid <= leader_maximum", name=op.f("auctions_leader_maximum_check")
        ),
        sa.CheckConstraint(
            "start_at < original_end_at AND original_end_at <= end_at",
            name=op.f("auctions_schedule_check"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["partners.id"], name=op.f("auctions_created_by_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["highest_bidder_id"], ["partners.id"], name=op.f("auctions_highest_bidder_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("auctions_vehicle_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["winner_id"], ["partners.id"], name=op.f("auctions_winner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auctions_pkey")),
        sa.UniqueConstraint("lot_number", name=op.f("auctions_lot_number_key")),
    )
    op.create_index(
        op.f("auctions_highest_bidder_id_idx"),
        "auctions",
        ["highest_bidder_id"],
        unique=False,
        postgresql_where=sa.text("status = 'live'"),
    )
    op.create_index(
        op.f("auctions_lot_number_idx"),
        "auctions",
        ["lot_number"],
        unique=False,
        postgresql_where=sa.text("status IN ('scheduled', 'live')"),
    )
    op.create_index(
        "auctions_open_price_idx",
        "auctions",
        ["status", sa.literal_column("COALESCE(highest_bid, base_price)"), "lot_number"],
        unique=False,
        postgresql_where=sa.text("status IN ('scheduled', 'live')"),
    )
    op.create_index(
        "auctions_open_vehicle_idx",
        "auctions",
        ["vehicle_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('scheduled', 'live')"),
    )
    op.create_index(
        op.f("auctions_status_closed_at_lot_number_idx"),
        "auctions",
        ["status", "closed_at", "lot_number"],
        unique=False,
        postgresql_where=sa.text("status IN ('closed', 'cancelled')"),
    )
    op.create_index(
        op.f("auctions_status_end_at_lot_number_idx"),
        "auctions",
        ["status", "end_at", "lot_number"],
        unique=False,
    )
    op.create_index(
        op.f("auctions_status_start_at_lot_number_idx"),
        "auctions",
        ["status", "start_at", "lot_number"],
        unique=False,
    )
    op.create_index(op.f("auctions_vehicle_id_idx"), "auctions", ["vehicle_id"], unique=False)
    op.create_index(
        op.f("auctions_winner_id_closed_at_idx"),
        "auctions",
        ["winner_id", "closed_at"],
        unique=False,
        postgresql_where=sa.text("winner_id IS NOT NULL"),
    )
    op.create_table(
        "media",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "video", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("thumbnail_name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["vehicle_id"], ["vehicles.id"], name=op.f("media_vehicle_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("media_pkey")),
    )
    op.create_index(
        op.f("media_vehicle_id_order_idx"), "media", ["vehicle_id", "order"], unique=False
    )
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "hold",
                "release",
                "settle",
                "refund",
                "withdrawal",
                name="transactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "success",
                "failed",
                name="transactionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("bank_reference", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("wallet_transactions_amount_check")),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["wallets.partner_id"], name=op.f("wallet_transactions_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("wallet_transactions_pkey")),
    )
    op.create_index(
        op.f("wallet_transactions_partner_id_created_at_sequence_number_idx"),
        "wallet_transactions",
        ["partner_id", "created_at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("wallet_transactions_ref_id_idx"),
        "wallet_transactions",
        ["ref_id"],
        unique=True,
        postgresql_where=sa.text("type = 'settle'"),
    )
    op.create_index(
        op.f("wallet_transactions_type_created_at_idx"),
        "wallet_transactions",
        ["type", "created_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "bids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auction_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "leading",
                "outbid",
                "won",
                "lost",
                "void",
                name="bidstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("placed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["auction_id"], ["auctions.id"], name=op.f("bids_auction_id_fkey")),
        sa.ForeignKeyConstraint(["partner_id"], ["partners.id"], name=op.f("bids_partner_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("bids_pkey")),
        sa.UniqueConstraint(
            "auction_id", "sequence_number", name=op.f("bids_auction_id_sequence_number_key")
        ),
    )
    op.create_index(
        "bids_one_leader_idx",
        "bids",
        ["auction_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('leading', 'won')"),
    )
    op.create_index(
        op.f("bids_partner_id_auction_id_amount_idx"),
        "bids",
        ["partner_id", "auction_id", "amount"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "outbid",
                "auction_opened",
                "auction_closing",
                "won",
                "lost",
                "cancelled",
                "sale_updated",
                "top_up_succeeded",
                "top_up_failed",
                "withdrawal_completed",
                "withdrawal_declined",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("auction_id", sa.Uuid(), nullable=True),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auction_id"], ["auctions.id"], name=op.f("notifications_auction_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("notifications_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("notifications_pkey")),
    )
    op.create_index(
        op.f("notifications_partner_id_created_at_id_idx"),
        "notifications",
        ["partner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "notifications_unread_idx",
        "notifications",
        ["partner_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_read"),
    )
    op.create_table(
        "sales",
        sa.Column("auction_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "payment_due",
                "paid",
                "collected",
                "forfeited",
                "refunded",
                name="salestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.Column("deposit", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("0 < deposit AND deposit <= price", name=op.f("sales_deposit_check")),
        sa.ForeignKeyConstraint(
            ["auction_id"], ["auctions.id"], name=op.f("sales_auction_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("sales_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("auction_id", name=op.f("sales_pkey")),
    )
    op.create_index(op.f("sales_created_at_idx"), "sales", ["created_at"], unique=False)
    op.create_index(op.f("sales_partner_id_idx"), "sales", ["partner_id"], unique=False)
    op.create_index(
        "sales_unfinished_idx",
        "sales",
        ["created_at", "auction_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('payment_due', 'paid')"),
    )
    op.create_table(
        "top_ups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("checkout_url", sa.Text(), nullable=False),
        sa.Column("payment_reference", sa.Text(), nullable=False),
        sa.Column("claimed_utr", sa.Text(), nullable=True),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("top_ups_partner_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["wallet_transactions.id"], name=op.f("top_ups_transaction_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("top_ups_pkey")),
        sa.UniqueConstraint("payment_reference", name=op.f("top_ups_payment_reference_key")),
        sa.UniqueConstraint("transaction_id", name=op.f("top_ups_transaction_id_key")),
    )
    op.create_index(op.f("top_ups_claimed_utr_idx"), "top_ups", ["claimed_utr"], unique=False)
    op.create_index(op.f("top_ups_next_check_at_idx"), "top_ups", ["next_check_at"], unique=False)
    op.create_index(
        op.f("top_ups_partner_id_updated_at_idx"),
        "top_ups",
        ["partner_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "watchlist_entries",
        sa.Column("auction_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auction_id"], ["auctions.id"], name=op.f("watchlist_entries_auction_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("watchlist_entries_partner_id_fkey")
        ),
        sa.PrimaryKeyConstraint("auction_id", "partner_id", name=op.f("watchlist_entries_pkey")),
    )
    op.create_index(
        op.f("watchlist_entries_partner_id_created_at_idx"),
        "watchlist_entries",
        ["partner_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "withdrawals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("account_holder", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column("ifsc", sa.Text(), nullable=False),
        sa.Column("is_first_payment", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("withdrawals_partner_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["wallet_transactions.id"],
            name=op.f("withdrawals_transaction_id_fkey"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("withdrawals_pkey")),
        sa.UniqueConstraint("transaction_id", name=op.f("withdrawals_transaction_id_key")),
    )
    op.create_index(op.f("withdrawals_partner_id_idx"), "withdrawals", ["partner_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("withdrawals_partner_id_idx"), table_name="withdrawals")
    op.drop_table("withdrawals")
    op.drop_index(
        op.f("watchlist_entries_partner_id_created_at_idx"), table_name="watchlist_entries"
    )
    op.drop_table("watchlist_entries")
    op.drop_index(op.f("top_ups_partner_id_updated_at_idx"), table_name="top_ups")
    op.drop_index(op.f("top_ups_next_check_at_idx"), table_name="top_ups")
    op.drop_index(op.f("top_ups_claimed_utr_idx"), table_name="top_ups")
    op.drop_table("top_ups")
    op.drop_index(
        "sales_unfinished_idx",
        table_name="sales",
        postgresql_where=sa.text("status IN ('payment_due', 'paid')"),
    )
    op.drop_index(op.f("sales_partner_id_idx"), table_name="sales")
    op.drop_index(op.f("sales_created_at_idx"), table_name="sales")
    op.drop_table("sales")
    op.drop_index(
        "notifications_unread_idx",
        table_name="notifications",
        postgresql_where=sa.text("NOT is_read"),
    )
    op.drop_index(op.f("notifications_partner_id_created_at_id_idx"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("bids_partner_id_auction_id_amount_idx"), table_name="bids")
    op.drop_index(
        "bids_one_leader_idx",
        table_name="bids",
        postgresql_where=sa.text("status IN ('leading', 'won')"),
    )
    op.drop_table("bids")
    op.drop_index(
        op.f("wallet_transactions_type_created_at_idx"),
        table_name="wallet_transactions",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(
        op.f("wallet_transactions_ref_id_idx"),
        table_name="wallet_transactions",
        postgresql_where=sa.text("type = 'settle'"),
    )
    op.drop_index(
        op.f("wallet_transactions_partner_id_created_at_sequence_number_idx"),
        table_name="wallet_transactions",
    )
    op.drop_table("wallet_transactions")
    op.drop_index(op.f("media_vehicle_id_order_idx"), table_name="media")
    op.drop_table("media")
    op.drop_index(
        op.f("auctions_winner_id_closed_at_idx"),
        table_name="auctions",
        postgresql_where=sa.text("winner_id IS NOT NULL"),
    )
    op.drop_index(op.f("auctions_vehicle_id_idx"), table_name="auctions")
    op.drop_index(op.f("auctions_status_start_at_lot_number_idx"), table_name="auctions")
    op.drop_index(op.f("auctions_status_end_at_lot_number_idx"), table_name="auctions")
    op.drop_index(
        op.f("auctions_status_closed_at_lot_number_idx"),
        table_name="auctions",
        postgresql_where=sa.text("status IN ('closed', 'cancelled')"),
    )
    op.drop_index(
        "auctions_open_vehicle_idx",
        table_name="auctions",
        postgresql_where=sa.text("status IN ('scheduled', 'live')"),
    )
    op.drop_index(
        "auctions_open_price_idx",
        table_name="auctions",
        postgresql_where=sa.text("status IN ('scheduled', 'live')"),
    )
    op.drop_index(
        op.f("auctions_lot_number_idx"),
        table_name="auctions",
        postgresql_where=sa.text("status IN ('scheduled', 'live')"),
    )
    op.drop_index(
        op.f("auctions_highest_bidder_id_idx"),
        table_name="auctions",
        postgresql_where=sa.text("status = 'live'"),
    )
    op.drop_table("auctions")
    op.drop_table("wallets")
    op.drop_index(op.f("vehicles_year_idx"), table_name="vehicles")
    op.drop_index(
        op.f("vehicles_search_text_idx"),
        table_name="vehicles",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("vehicles_model_key_idx"), table_name="vehicles")
    op.drop_index("vehicles_make_idx", table_name="vehicles")
    op.drop_index(op.f("vehicles_kilometres_idx"), table_name="vehicles")
    op.drop_index(
        op.f("vehicles_created_at_idx"),
        table_name="vehicles",
        postgresql_where=sa.text("NOT was_listed"),
    )
    op.drop_index("vehicles_city_idx", table_name="vehicles")
    op.drop_table("vehicles")
    op.drop_index(
        op.f("outbox_entries_partner_id_throttle_key_created_at_idx"), table_name="outbox_entries"
    )
    op.drop_index(
        op.f("outbox_entries_next_attempt_at_idx"),
        table_name="outbox_entries",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("outbox_entries_created_at_idx"), table_name="outbox_entries")
    op.drop_table("outbox_entries")
    op.drop_index(op.f("idempotency_keys_created_at_idx"), table_name="idempotency_keys")
    op.drop_table("idempotency_keys")
    op.drop_table("deletion_requests")
    op.drop_index(op.f("auth_sessions_partner_id_idx"), table_name="auth_sessions")
    op.drop_index(op.f("auth_sessions_expires_at_idx"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("audit_events_subject_id_idx"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_table("sign_in_codes")
    op.drop_index(
        op.f("rate_limit_events_subject_action_created_at_idx"), table_name="rate_limit_events"
    )
    op.drop_index(op.f("rate_limit_events_created_at_idx"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_index(op.f("partners_status_submitted_at_id_idx"), table_name="partners")
    op.drop_index(
        op.f("partners_search_text_idx"),
        table_name="partners",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("partners_removal_at_idx"), table_name="partners")
    op.drop_index(
        op.f("partners_email_idx"), table_name="partners", postgresql_where=sa.text("NOT is_erased")
    )
    op.drop_table("partners")
    op.drop_table("bank_references")
