"""Create tables."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "fare_rules",
        sa.Column(
            "vehicle_type",
            sa.Enum("bike", "car", name="vehicletype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("base_fare", sa.Integer(), nullable=False),
        sa.Column("per_km", sa.Integer(), nullable=False),
        sa.Column("per_min", sa.Integer(), nullable=False),
        sa.Column("minimum_fare", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("vehicle_type", name=op.f("pk_fare_rules")),
    )
    op.create_table(
        "heartbeat",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("recorded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("uptime_started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_heartbeat")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("ip_address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_created_at"), "sign_in_codes", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_codes_phone_created_at"),
        "sign_in_codes",
        ["phone", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "ur", "ps", name="locale", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "roles",
            postgresql.ARRAY(
                sa.Enum(
                    "customer",
                    "driver",
                    "vendor",
                    "provider",
                    "admin",
                    name="role",
                    native_enum=False,
                    length=40,
                )
            ),
            nullable=False,
        ),
        sa.Column("notifications_enabled", sa.Boolean(), nullable=False),
        sa.Column("driver_may_call", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("suspended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("deletion_requested_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("deletion_reminded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_created_at_id"), "users", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_users_deletion_requested_at"),
        "users",
        ["deletion_requested_at"],
        unique=False,
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.create_index(
        "ix_users_search",
        "users",
        ["search_key", "phone"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_users_suspended_at"),
        "users",
        ["suspended_at"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "approve_driver",
                "reject_driver",
                "suspend_driver",
                "approve_restaurant",
                "reject_restaurant",
                "suspend_restaurant",
                "update_fare_rule",
                "cancel_ride",
                "cancel_order",
                "remove_listing",
                "close_report",
                "suspend_user",
                "reinstate_user",
                "complete_deletion",
                "create_admin",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("affected_user_id", sa.Uuid(), nullable=True),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["admin_id"], ["users.id"], name=op.f("fk_audit_entries_admin_id")),
        sa.ForeignKeyConstraint(
            ["affected_user_id"], ["users.id"], name=op.f("fk_audit_entries_affected_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_affected_user_id"),
        "audit_entries",
        ["affected_user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "driver_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "vehicle_type",
            sa.Enum("bike", "car", name="vehicletype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("vehicle_model", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("vehicle_color", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("plate", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("encrypted_cnic", sa.LargeBinary(), nullable=False),
        sa.Column("licence_photo_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                name="driverstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("applied_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("consecutive_timeout_count", sa.Integer(), nullable=False),
        sa.Column("rating_sum", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "NOT online OR status = 'approved'",
            name=op.f("ck_driver_profiles_online_requires_approval"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_driver_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_driver_profiles")),
    )
    op.create_index(
        "ix_driver_profiles_online",
        "driver_profiles",
        ["vehicle_type"],
        unique=False,
        postgresql_where=sa.text("online"),
    )
    op.create_index(
        op.f("ix_driver_profiles_status_applied_at_user_id"),
        "driver_profiles",
        ["status", "applied_at", "user_id"],
        unique=False,
    )
    op.create_table(
        "earnings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "job_type",
            sa.Enum("ride", "delivery", name="jobtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("distance_km", sa.Float(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_earnings_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_earnings")),
        sa.UniqueConstraint("job_id", name=op.f("uq_earnings_job_id")),
    )
    op.create_index(
        op.f("ix_earnings_driver_id_at_id"), "earnings", ["driver_id", "at", "id"], unique=False
    )
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("item", "service", name="listingtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "category",
            sa.Enum(
                "phones",
                "electronics",
                "vehicles",
                "household",
                "fashion",
                "livestock",
                "tools",
                "plumbing",
                "electrical",
                "construction",
                "tailoring",
                "tutoring",
                "repair",
                "transport",
                "other",
                name="listingcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("price", sa.Integer(), nullable=True),
        sa.Column("price_note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("service_area", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("photo_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("mercator_x", sa.Float(), nullable=False),
        sa.Column("mercator_y", sa.Float(), nullable=False),
        sa.Column("locality_names", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active", "sold", "removed", name="listingstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("sold_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "status <> 'sold' OR (type = 'item' AND sold_at IS NOT NULL)",
            name=op.f("ck_listings_sold"),
        ),
        sa.ForeignKeyConstraint(["seller_id"], ["users.id"], name=op.f("fk_listings_seller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
        sa.UniqueConstraint("seller_id", "client_id", name=op.f("uq_listings_seller_id_client_id")),
    )
    op.create_index(
        "ix_listings_feed",
        "listings",
        [
            sa.literal_column("point(mercator_x, mercator_y)"),
            "sequence",
            "category",
            "type",
            "price",
        ],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_index(
        op.f("ix_listings_search_key"),
        "listings",
        ["search_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_index(
        op.f("ix_listings_seller_id_created_at_id"),
        "listings",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("template", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "target",
            sa.Enum(
                "ride",
                "order",
                "thread",
                "listing",
                "driver_offer",
                "driver_home",
                "driver_application",
                "vendor_orders",
                "vendor_application",
                "deletion_requests",
                "settings",
                name="notificationtarget",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("read_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("push_due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_created_at"), "notifications", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"),
        "notifications",
        ["push_due_at"],
        unique=False,
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "offers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "job_type",
            sa.Enum("ride", "delivery", name="jobtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("search_round", sa.Integer(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "vehicle_type",
            sa.Enum("bike", "car", name="vehicletype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "accepted",
                "declined",
                "expired",
                "withdrawn",
                "released",
                "finished",
                name="offerstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("summary", postgresql.JSONB(), nullable=False),
        sa.Column("approach", postgresql.JSONB(), nullable=False),
        sa.Column("eta_min", sa.Integer(), nullable=False),
        sa.Column("eta_calculated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("accepted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("picked_up_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_offers_customer_id")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_offers_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offers")),
        sa.UniqueConstraint(
            "job_id",
            "driver_id",
            "search_round",
            name=op.f("uq_offers_job_id_driver_id_search_round"),
        ),
    )
    op.create_index(op.f("ix_offers_closed_at"), "offers", ["closed_at"], unique=False)
    op.create_index(
        "uq_offers_driver",
        "offers",
        ["driver_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "uq_offers_job",
        "offers",
        ["job_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "profile",
                "listing",
                "restaurant",
                "menu_item",
                "licence",
                "chat",
                name="photopurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reference_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("reference_count >= 0", name=op.f("ck_photos_reference_count")),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(
        op.f("ix_photos_owner_id_created_at"), "photos", ["owner_id", "created_at"], unique=False
    )
    op.create_index(
        "ix_photos_unattached",
        "photos",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("reference_count = 0"),
    )
    op.create_table(
        "restaurants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("location", postgresql.JSONB(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("locality_names", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("delivery_fee", sa.Integer(), nullable=False),
        sa.Column("min_order", sa.Integer(), nullable=False),
        sa.Column("delivery_radius_km", sa.Integer(), nullable=False),
        sa.Column("is_open", sa.Boolean(), nullable=False),
        sa.Column("missed_order_count", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "suspended",
                name="restaurantstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("applied_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "status = 'approved' OR NOT is_open", name=op.f("ck_restaurants_open_only_if_approved")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_restaurants_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_restaurants")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_restaurants_owner_id")),
    )
    op.create_index(
        op.f("ix_restaurants_status_applied_at_id"),
        "restaurants",
        ["status", "applied_at", "id"],
        unique=False,
    )
    op.create_table(
        "rides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("driver_may_call", sa.Boolean(), nullable=False),
        sa.Column(
            "vehicle_type",
            sa.Enum("bike", "car", name="vehicletype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "arriving",
                "in_progress",
                "completed",
                "cancelled",
                "no_driver",
                name="ridestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("pickup", postgresql.JSONB(), nullable=False),
        sa.Column("dropoff", postgresql.JSONB(), nullable=False),
        sa.Column("distance_km", sa.Float(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("polyline", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("fare_rule", postgresql.JSONB(), nullable=False),
        sa.Column("fare_estimate", sa.Integer(), nullable=False),
        sa.Column("fare_recalculation", postgresql.JSONB(), nullable=True),
        sa.Column("final_fare", sa.Integer(), nullable=True),
        sa.Column("decline_count", sa.Integer(), nullable=False),
        sa.Column(
            "cancelled_by",
            sa.Enum("customer", "driver", "admin", name="rideactor", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column(
            "cancel_cause",
            sa.Enum("no_show", "overdue", name="ridecancelcause", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("cancel_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column("search_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("no_show_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("overdue_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("ended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_rides_customer_id")),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_rides_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rides")),
        sa.UniqueConstraint(
            "customer_id", "client_id", name=op.f("uq_rides_customer_id_client_id")
        ),
    )
    op.create_index(
        "ix_rides_cancelled",
        "rides",
        ["ended_at"],
        unique=False,
        postgresql_where=sa.text("started_at IS NOT NULL AND cancelled_by IS NOT NULL"),
    )
    op.create_index(op.f("ix_rides_created_at_id"), "rides", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_rides_customer_id_created_at_id"),
        "rides",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_driver_id_created_at_id"),
        "rides",
        ["driver_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rides_search_expires_at"),
        "rides",
        ["search_expires_at"],
        unique=False,
        postgresql_where=sa.text("search_expires_at IS NOT NULL"),
    )
    op.create_index(
        "uq_rides_active",
        "rides",
        ["customer_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "saved_places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("home", "work", "other", name="savedplacekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("place", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_places_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_places")),
        sa.UniqueConstraint("user_id", "client_id", name=op.f("uq_saved_places_user_id_client_id")),
    )
    op.create_index(
        op.f("ix_saved_places_user_id_kind"),
        "saved_places",
        ["user_id", "kind"],
        unique=True,
        postgresql_where=sa.text("kind <> 'other'"),
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum("listing", "ride", "order", name="subjecttype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_threads_customer_id")),
        sa.ForeignKeyConstraint(["provider_id"], ["users.id"], name=op.f("fk_threads_provider_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint(
            "subject_id",
            "customer_id",
            "provider_id",
            name=op.f("uq_threads_subject_id_customer_id_provider_id"),
        ),
    )
    op.create_table(
        "driver_locations",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("sampled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"],
            ["driver_profiles.user_id"],
            name=op.f("fk_driver_locations_driver_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("driver_id", name=op.f("pk_driver_locations")),
    )
    op.create_table(
        "former_ride_drivers",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_former_ride_drivers_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["ride_id"], ["rides.id"], name=op.f("fk_former_ride_drivers_ride_id")
        ),
        sa.PrimaryKeyConstraint("driver_id", "ride_id", name=op.f("pk_former_ride_drivers")),
    )
    op.create_table(
        "menu_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("category_index", sa.Integer(), nullable=False),
        sa.Column("item_index", sa.Integer(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("search_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("price", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("available", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_menu_items_restaurant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_menu_items")),
        sa.UniqueConstraint(
            "restaurant_id", "client_id", name=op.f("uq_menu_items_restaurant_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_menu_items_search_key"),
        "menu_items",
        ["search_key"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(
        op.f("ix_messages_photo_id"),
        "messages",
        ["photo_id"],
        unique=False,
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_messages_sender_id_sent_at"), "messages", ["sender_id", "sent_at"], unique=False
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "number",
            sa.Integer(),
            sa.Identity(always=False, minvalue=1000, maxvalue=9999, cycle=True),
            nullable=False,
        ),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("restaurant_id", sa.Uuid(), nullable=False),
        sa.Column("vendor_id", sa.Uuid(), nullable=False),
        sa.Column("courier_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "placed",
                "accepted",
                "preparing",
                "ready",
                "on_the_way",
                "delivered",
                "rejected",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("lines", postgresql.JSONB(), nullable=False),
        sa.Column("subtotal", sa.Integer(), nullable=False),
        sa.Column("delivery_fee", sa.Integer(), nullable=False),
        sa.Column("total", sa.Integer(), nullable=False),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("pickup", postgresql.JSONB(), nullable=False),
        sa.Column("address", postgresql.JSONB(), nullable=False),
        sa.Column("trip", postgresql.JSONB(), nullable=False),
        sa.Column("driver_may_call", sa.Boolean(), nullable=False),
        sa.Column("is_vendor_delivery", sa.Boolean(), nullable=False),
        sa.Column("courier_search_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("search_round", sa.Integer(), nullable=False),
        sa.Column("next_round_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("estimated_ready_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("estimated_arrival_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("overdue_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "end_cause",
            sa.Enum(
                "rejected_by_vendor",
                "not_answered",
                "cancelled_by_customer",
                "cancelled_by_vendor",
                "cancelled_by_courier",
                "cancelled_by_admin",
                "restaurant_suspended",
                "no_courier",
                "overdue",
                name="orderendcause",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("end_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ready_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("picked_up_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("ended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint("total = subtotal + delivery_fee", name=op.f("ck_orders_total")),
        sa.ForeignKeyConstraint(["courier_id"], ["users.id"], name=op.f("fk_orders_courier_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["users.id"], name=op.f("fk_orders_customer_id")),
        sa.ForeignKeyConstraint(
            ["restaurant_id"], ["restaurants.id"], name=op.f("fk_orders_restaurant_id")
        ),
        sa.ForeignKeyConstraint(["vendor_id"], ["users.id"], name=op.f("fk_orders_vendor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "customer_id", "client_id", name=op.f("uq_orders_customer_id_client_id")
        ),
    )
    op.create_index(
        "ix_orders_active",
        "orders",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        "ix_orders_cancelled",
        "orders",
        ["ended_at"],
        unique=False,
        postgresql_where=sa.text("picked_up_at IS NOT NULL AND end_cause IS NOT NULL"),
    )
    op.create_index(op.f("ix_orders_courier_id"), "orders", ["courier_id"], unique=False)
    op.create_index(op.f("ix_orders_created_at"), "orders", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_orders_customer_id_created_at_id"),
        "orders",
        ["customer_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_vendor_id_ended_at_id"),
        "orders",
        ["vendor_id", "ended_at", "id"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id")),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(
        op.f("ix_push_tokens_auth_session_id"), "push_tokens", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("reported_user_id", sa.Uuid(), nullable=False),
        sa.Column("listing_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "prohibited",
                "offensive",
                "harassment",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "closed", name="reportstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["listing_id"], ["listings.id"], name=op.f("fk_reports_listing_id")
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"], ["users.id"], name=op.f("fk_reports_reported_user_id")
        ),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "reporter_id", "client_id", name=op.f("uq_reports_reporter_id_client_id")
        ),
    )
    op.create_index(op.f("ix_reports_listing_id"), "reports", ["listing_id"], unique=False)
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(
        op.f("ix_reports_status_created_at_id"),
        "reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "ride_samples",
        sa.Column("ride_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("sampled_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("accuracy_m", sa.Float(), nullable=False),
        sa.ForeignKeyConstraint(["ride_id"], ["rides.id"], name=op.f("fk_ride_samples_ride_id")),
        sa.PrimaryKeyConstraint("ride_id", "recorded_at", name=op.f("pk_ride_samples")),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_auth_session_id"),
        "socket_connections",
        ["auth_session_id"],
        unique=False,
    )
    op.create_table(
        "thread_members",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("counterpart_id", sa.Uuid(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("last_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["counterpart_id"], ["users.id"], name=op.f("fk_thread_members_counterpart_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_members_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_thread_members_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_members")),
    )
    op.create_index(
        "ix_thread_members_unread",
        "thread_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_thread_members_user_id_last_at_thread_id"),
        "thread_members",
        ["user_id", "last_at", "thread_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_thread_members_user_id_last_at_thread_id"), table_name="thread_members")
    op.drop_index(
        "ix_thread_members_unread",
        table_name="thread_members",
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.drop_table("thread_members")
    op.drop_index(op.f("ix_socket_connections_auth_session_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_table("ride_samples")
    op.drop_index(op.f("ix_reports_status_created_at_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_listing_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_push_tokens_user_id"), table_name="push_tokens")
    op.drop_index(op.f("ix_push_tokens_auth_session_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_orders_vendor_id_ended_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_customer_id_created_at_id"), table_name="orders")
    op.drop_index(op.f("ix_orders_created_at"), table_name="orders")
    op.drop_index(op.f("ix_orders_courier_id"), table_name="orders")
    op.drop_index(
        "ix_orders_cancelled",
        table_name="orders",
        postgresql_where=sa.text("picked_up_at IS NOT NULL AND end_cause IS NOT NULL"),
    )
    op.drop_index(
        "ix_orders_active", table_name="orders", postgresql_where=sa.text("ended_at IS NULL")
    )
    op.drop_table("orders")
    op.drop_index(op.f("ix_messages_sender_id_sent_at"), table_name="messages")
    op.drop_index(
        op.f("ix_messages_photo_id"),
        table_name="messages",
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.drop_table("messages")
    op.drop_index(
        op.f("ix_menu_items_search_key"),
        table_name="menu_items",
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
    )
    op.drop_table("menu_items")
    op.drop_table("former_ride_drivers")
    op.drop_table("driver_locations")
    op.drop_table("threads")
    op.drop_index(
        op.f("ix_saved_places_user_id_kind"),
        table_name="saved_places",
        postgresql_where=sa.text("kind <> 'other'"),
    )
    op.drop_table("saved_places")
    op.drop_index(
        "uq_rides_active", table_name="rides", postgresql_where=sa.text("ended_at IS NULL")
    )
    op.drop_index(
        op.f("ix_rides_search_expires_at"),
        table_name="rides",
        postgresql_where=sa.text("search_expires_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_rides_driver_id_created_at_id"), table_name="rides")
    op.drop_index(op.f("ix_rides_customer_id_created_at_id"), table_name="rides")
    op.drop_index(op.f("ix_rides_created_at_id"), table_name="rides")
    op.drop_index(
        "ix_rides_cancelled",
        table_name="rides",
        postgresql_where=sa.text("started_at IS NOT NULL AND cancelled_by IS NOT NULL"),
    )
    op.drop_table("rides")
    op.drop_index(op.f("ix_restaurants_status_applied_at_id"), table_name="restaurants")
    op.drop_table("restaurants")
    op.drop_index(
        "ix_photos_unattached", table_name="photos", postgresql_where=sa.text("reference_count = 0")
    )
    op.drop_index(op.f("ix_photos_owner_id_created_at"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(
        "uq_offers_job", table_name="offers", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(
        "uq_offers_driver", table_name="offers", postgresql_where=sa.text("closed_at IS NULL")
    )
    op.drop_index(op.f("ix_offers_closed_at"), table_name="offers")
    op.drop_table("offers")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(op.f("ix_notifications_target_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_push_due_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_created_at"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_listings_seller_id_created_at_id"), table_name="listings")
    op.drop_index(
        op.f("ix_listings_search_key"),
        table_name="listings",
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.drop_index(
        "ix_listings_feed",
        table_name="listings",
        postgresql_using="gist",
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.drop_table("listings")
    op.drop_index(op.f("ix_earnings_driver_id_at_id"), table_name="earnings")
    op.drop_table("earnings")
    op.drop_index(
        op.f("ix_driver_profiles_status_applied_at_user_id"), table_name="driver_profiles"
    )
    op.drop_index(
        "ix_driver_profiles_online",
        table_name="driver_profiles",
        postgresql_where=sa.text("online"),
    )
    op.drop_table("driver_profiles")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_affected_user_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(
        op.f("ix_users_suspended_at"),
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_index(
        "ix_users_search",
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"search_key": "gin_trgm_ops", "phone": "gin_trgm_ops"},
    )
    op.drop_index(
        op.f("ix_users_deletion_requested_at"),
        table_name="users",
        postgresql_where=sa.text("deletion_requested_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_users_created_at_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_sign_in_codes_phone_created_at"), table_name="sign_in_codes")
    op.drop_index(op.f("ix_sign_in_codes_created_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("heartbeat")
    op.drop_table("fare_rules")
