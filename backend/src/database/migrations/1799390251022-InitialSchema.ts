import { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799390251022 implements MigrationInterface {
  name = 'InitialSchema1799390251022';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "email" text NOT NULL,
                "name" text NOT NULL,
                "role" text NOT NULL,
                "region" text NOT NULL,
                "manager_id" uuid,
                "join_date" date,
                "is_active" boolean NOT NULL DEFAULT true,
                "deactivated_at" TIMESTAMP WITH TIME ZONE,
                "password_hash" text,
                "must_change_password" boolean NOT NULL DEFAULT false,
                "last_seen_at" TIMESTAMP WITH TIME ZONE,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "users_email_key" UNIQUE ("email"),
                CONSTRAINT "CHK_547d9379bb8501feedd8bd363a" CHECK (email = lower(email)),
                CONSTRAINT "CHK_55990dfbad32791fe02d55794e" CHECK ("role" IN ('supervisor', 'manager')),
                CONSTRAINT "users_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "users_region_idx" ON "users" ("region")
        `);
    await queryRunner.query(`
            CREATE INDEX "users_manager_id_idx" ON "users" ("manager_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "former_assignments" (
                "user_id" uuid NOT NULL,
                "record_id" uuid NOT NULL,
                CONSTRAINT "former_assignments_pkey" PRIMARY KEY ("user_id", "record_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "territory_snapshots" (
                "user_id" uuid NOT NULL,
                "month" text NOT NULL,
                "retailer_ids" uuid array NOT NULL,
                CONSTRAINT "CHK_3e04bd7be800e1d3df4b167bca" CHECK (month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
                CONSTRAINT "territory_snapshots_pkey" PRIMARY KEY ("user_id", "month")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "attendance" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "revision" integer NOT NULL DEFAULT '1',
                "received_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "utc_offset_minutes" smallint NOT NULL DEFAULT '0',
                "lat" double precision,
                "lng" double precision,
                "accuracy_meters" double precision,
                "is_mocked" boolean NOT NULL DEFAULT false,
                "date" date NOT NULL,
                "status" text NOT NULL,
                "marked_at" TIMESTAMP WITH TIME ZONE,
                "location_missing" boolean NOT NULL DEFAULT false,
                CONSTRAINT "attendance_user_id_date_key" UNIQUE ("user_id", "date"),
                CONSTRAINT "CHK_40e14fa6798550939bd139dc6b" CHECK (
                    (lat IS NULL) = (lng IS NULL)
                    AND lat BETWEEN -90 AND 90
                    AND lng BETWEEN -180 AND 180
                ),
                CONSTRAINT "CHK_8b1e568198dc7689cc94720d5c" CHECK (
                    status <> 'present'
                    OR marked_at IS NOT NULL
                ),
                CONSTRAINT "CHK_c6c31bac995313578ae476d57c" CHECK (
                    "status" IN ('present', 'leave', 'holiday', 'weekoff')
                ),
                CONSTRAINT "attendance_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "attendance_user_id_date_idx" ON "attendance" ("user_id", "date", "id", "revision", "received_at", "deleted_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "attendance_user_id_received_at_id_idx" ON "attendance" ("user_id", "received_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "sessions_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "sessions_user_id_idx" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "sign_in_attempts" (
                "key" character varying(255) NOT NULL,
                "points" integer NOT NULL DEFAULT '0',
                "expire" bigint,
                CONSTRAINT "sign_in_attempts_pkey" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "distributors" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "code" text NOT NULL,
                "code_key" text NOT NULL,
                "name" text NOT NULL,
                "is_active" boolean NOT NULL DEFAULT true,
                "type" text NOT NULL,
                "user_id" uuid NOT NULL,
                "credit_limit" numeric(15, 2) NOT NULL DEFAULT '0',
                "outstanding" numeric(15, 2) NOT NULL DEFAULT '0',
                "credit_as_of" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "distributors_code_key_key" UNIQUE ("code_key"),
                CONSTRAINT "CHK_ab7b99fe9cb726ae303a70fb18" CHECK (credit_limit >= 0),
                CONSTRAINT "CHK_11570052a584d993c9bf582840" CHECK ("type" IN ('DD', 'SD')),
                CONSTRAINT "distributors_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "distributors_user_id_idx" ON "distributors" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "orders" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "number" text NOT NULL,
                "number_key" text NOT NULL,
                "distributor_id" uuid NOT NULL,
                "value" numeric(15, 2) NOT NULL DEFAULT '0',
                "status" text NOT NULL,
                "date" date NOT NULL,
                "as_of" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "orders_number_key_key" UNIQUE ("number_key"),
                CONSTRAINT "CHK_ed4473bd4d5b577ad982a6dfe3" CHECK (
                    "status" IN ('open', 'dispatched', 'delivered', 'cancelled')
                ),
                CONSTRAINT "orders_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "orders_distributor_id_status_idx" ON "orders" ("distributor_id", "status")
        `);
    await queryRunner.query(`
            CREATE TABLE "salesmen" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "code" text NOT NULL,
                "code_key" text NOT NULL,
                "name" text NOT NULL,
                "is_active" boolean NOT NULL DEFAULT true,
                "distributor_id" uuid NOT NULL,
                CONSTRAINT "salesmen_code_key_key" UNIQUE ("code_key"),
                CONSTRAINT "salesmen_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "salesmen_distributor_id_idx" ON "salesmen" ("distributor_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "routes" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "code" text NOT NULL,
                "code_key" text NOT NULL,
                "name" text NOT NULL,
                "is_active" boolean NOT NULL DEFAULT true,
                "user_id" uuid NOT NULL,
                "distributor_id" uuid,
                "salesman_id" uuid,
                CONSTRAINT "routes_code_key_key" UNIQUE ("code_key"),
                CONSTRAINT "routes_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "routes_user_id_idx" ON "routes" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "retailers" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "code" text NOT NULL,
                "code_key" text NOT NULL,
                "name" text NOT NULL,
                "is_active" boolean NOT NULL DEFAULT true,
                "route_id" uuid NOT NULL,
                "address" text,
                "channel" text,
                "class" text NOT NULL DEFAULT 'C',
                "contact_role" text,
                "lat" double precision,
                "lng" double precision,
                "last_order_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "retailers_code_key_key" UNIQUE ("code_key"),
                CONSTRAINT "CHK_6546d62ce67e33ed7414c927ca" CHECK (
                    (lat IS NULL) = (lng IS NULL)
                    AND lat BETWEEN -90 AND 90
                    AND lng BETWEEN -180 AND 180
                ),
                CONSTRAINT "CHK_79528a33e17439a3411e9db573" CHECK ("class" IN ('A', 'B', 'C')),
                CONSTRAINT "retailers_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "retailers_route_id_idx" ON "retailers" ("route_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "insights" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "revision" integer NOT NULL DEFAULT '1',
                "received_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "utc_offset_minutes" smallint NOT NULL DEFAULT '0',
                "lat" double precision,
                "lng" double precision,
                "accuracy_meters" double precision,
                "is_mocked" boolean NOT NULL DEFAULT false,
                "type" text NOT NULL,
                "retailer_id" uuid,
                "retailer_name" text,
                "text" text NOT NULL,
                "stock_level" text,
                "photo_ids" uuid array NOT NULL DEFAULT '{}',
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "date" date NOT NULL,
                CONSTRAINT "CHK_def635ec5e8eb83adf237b620f" CHECK (
                    (lat IS NULL) = (lng IS NULL)
                    AND lat BETWEEN -90 AND 90
                    AND lng BETWEEN -180 AND 180
                ),
                CONSTRAINT "CHK_b3f63aa3ecd1df7eebb7f0ecd9" CHECK ((type = 'stock') = (stock_level IS NOT NULL)),
                CONSTRAINT "CHK_1c89eebcb944943ceb9f9f9939" CHECK ("stock_level" IN ('out', 'low', 'ok')),
                CONSTRAINT "CHK_08eae105ad9b66094372a102c5" CHECK (
                    "type" IN ('feedback', 'competitor', 'stock', 'other')
                ),
                CONSTRAINT "insights_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "insights_user_id_date_idx" ON "insights" ("user_id", "date", "id", "revision", "received_at", "deleted_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "insights_user_id_retailer_id_idx" ON "insights" ("user_id", "retailer_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "insights_user_id_received_at_id_idx" ON "insights" ("user_id", "received_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "insights_user_id_created_at_id_idx" ON "insights" ("user_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE TABLE "photos" (
                "id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "checksum" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "photos_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "early_tombstones" (
                "user_id" uuid NOT NULL,
                "record_type" text NOT NULL,
                "record_key" text NOT NULL,
                "revision" integer NOT NULL,
                "deleted_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "early_tombstones_pkey" PRIMARY KEY ("user_id", "record_type", "record_key")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "salesman_activities" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "salesman_id" uuid NOT NULL,
                "month" text NOT NULL,
                "user_id" uuid NOT NULL,
                "calls" integer NOT NULL,
                "productive_calls" integer NOT NULL,
                "order_value" numeric(15, 2) NOT NULL DEFAULT '0',
                "last_active_at" TIMESTAMP WITH TIME ZONE,
                "as_of" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "salesman_activities_salesman_id_month_key" UNIQUE ("salesman_id", "month"),
                CONSTRAINT "CHK_415838511c7a6023567707d57e" CHECK (month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
                CONSTRAINT "CHK_b5e67308f422ae3b79da065a13" CHECK (
                    productive_calls BETWEEN 0 AND calls
                ),
                CONSTRAINT "salesman_activities_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "salesman_activities_user_id_month_idx" ON "salesman_activities" ("user_id", "month")
        `);
    await queryRunner.query(`
            CREATE TABLE "stockists" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "code" text NOT NULL,
                "code_key" text NOT NULL,
                "name" text NOT NULL,
                "is_active" boolean NOT NULL DEFAULT true,
                "user_id" uuid NOT NULL,
                "town" text NOT NULL,
                "stock_value" numeric(15, 2) NOT NULL DEFAULT '0',
                "last_order_at" TIMESTAMP WITH TIME ZONE,
                "lat" double precision,
                "lng" double precision,
                CONSTRAINT "stockists_code_key_key" UNIQUE ("code_key"),
                CONSTRAINT "CHK_30bbc80dd26947f98a4a7c566d" CHECK (
                    (lat IS NULL) = (lng IS NULL)
                    AND lat BETWEEN -90 AND 90
                    AND lng BETWEEN -180 AND 180
                ),
                CONSTRAINT "stockists_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "stockists_user_id_idx" ON "stockists" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "stores" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "revision" integer NOT NULL DEFAULT '1',
                "received_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "utc_offset_minutes" smallint NOT NULL DEFAULT '0',
                "lat" double precision,
                "lng" double precision,
                "accuracy_meters" double precision,
                "is_mocked" boolean NOT NULL DEFAULT false,
                "name" text NOT NULL,
                "owner_label" text NOT NULL,
                "channel" text NOT NULL,
                "address" text NOT NULL,
                "route_id" uuid NOT NULL,
                "photo_id" uuid,
                "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL,
                "submission_id" uuid NOT NULL,
                "handed_over_at" TIMESTAMP WITH TIME ZONE,
                "state" text NOT NULL DEFAULT 'pending',
                "dms_code" text,
                "retailer_id" uuid,
                "reject_reason" text,
                CONSTRAINT "stores_submission_id_key" UNIQUE ("submission_id"),
                CONSTRAINT "CHK_2572f56916786644b161974caa" CHECK (
                    (lat IS NULL) = (lng IS NULL)
                    AND lat BETWEEN -90 AND 90
                    AND lng BETWEEN -180 AND 180
                ),
                CONSTRAINT "CHK_a6f456a7350fcd8893c3d5a00a" CHECK (lat IS NOT NULL),
                CONSTRAINT "CHK_4e69f94d9bebeb17e0cd1e5f9d" CHECK (
                    (state = 'rejected') = (reject_reason IS NOT NULL)
                ),
                CONSTRAINT "CHK_c60700d6687508f35a2e704d0e" CHECK (
                    (state = 'synced') = (
                        dms_code IS NOT NULL
                        AND retailer_id IS NOT NULL
                    )
                ),
                CONSTRAINT "CHK_07e2eccfc1f764d7b2d446ce85" CHECK ("state" IN ('pending', 'synced', 'rejected')),
                CONSTRAINT "stores_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "stores_user_id_created_at_idx" ON "stores" ("user_id", "created_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "targets" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "distributor_id" uuid NOT NULL,
                "month" text NOT NULL,
                "category" text NOT NULL,
                "category_key" text NOT NULL,
                "user_id" uuid NOT NULL,
                "target_value" numeric(15, 2) NOT NULL DEFAULT '0',
                "achieved_value" numeric(15, 2) NOT NULL DEFAULT '0',
                "achieved_as_of" TIMESTAMP WITH TIME ZONE,
                "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL DEFAULT now(),
                CONSTRAINT "targets_distributor_id_month_category_key_key" UNIQUE ("distributor_id", "month", "category_key"),
                CONSTRAINT "CHK_5a016e6a7102e804fba7f377f4" CHECK (month ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
                CONSTRAINT "CHK_f24e1f86ca935b28a9ada486f1" CHECK (target_value >= 0),
                CONSTRAINT "targets_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "targets_user_id_month_idx" ON "targets" ("user_id", "month")
        `);
    await queryRunner.query(`
            CREATE TABLE "visits" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "user_id" uuid NOT NULL,
                "revision" integer NOT NULL DEFAULT '1',
                "received_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL DEFAULT now(),
                "deleted_at" TIMESTAMP WITH TIME ZONE,
                "utc_offset_minutes" smallint NOT NULL DEFAULT '0',
                "lat" double precision,
                "lng" double precision,
                "accuracy_meters" double precision,
                "is_mocked" boolean NOT NULL DEFAULT false,
                "party_type" text NOT NULL,
                "party_id" uuid NOT NULL,
                "party_name" text NOT NULL,
                "date" date NOT NULL,
                "slot" smallint NOT NULL,
                "status" text NOT NULL,
                "reason" text,
                "status_changed_at" TIMESTAMP WITH TIME ZONE,
                "rescheduled_to_date" date,
                "is_unplanned" boolean NOT NULL DEFAULT false,
                "recurrence" text NOT NULL DEFAULT 'none',
                "series_id" uuid,
                "series_start_date" date,
                CONSTRAINT "CHK_55dd7d72c9463ba272c84b7e8e" CHECK (
                    (lat IS NULL) = (lng IS NULL)
                    AND lat BETWEEN -90 AND 90
                    AND lng BETWEEN -180 AND 180
                ),
                CONSTRAINT "CHK_da4b6417dfb73d45a0e12669ae" CHECK (
                    status <> 'skipped'
                    OR reason IS NOT NULL
                ),
                CONSTRAINT "CHK_72579a120f24ece73afcb52114" CHECK (slot >= 1),
                CONSTRAINT "CHK_569b29a0223187ee91fdf026b2" CHECK ("recurrence" IN ('none', 'weekly', 'monthly')),
                CONSTRAINT "CHK_f03acab99774573c6767eca7be" CHECK (
                    "status" IN ('planned', 'done', 'skipped', 'rescheduled')
                ),
                CONSTRAINT "CHK_4b1106fe763f880660e877b3ed" CHECK ("party_type" IN ('retailer', 'stockist')),
                CONSTRAINT "visits_pkey" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "visits_user_id_party_id_date_idx" ON "visits" (
                "user_id",
                "party_id",
                "date",
                "status",
                "status_changed_at",
                "deleted_at"
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "visits_user_id_date_idx" ON "visits" ("user_id", "date", "id", "revision", "received_at", "deleted_at")
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "users_manager_id_fkey" FOREIGN KEY ("manager_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "former_assignments"
            ADD CONSTRAINT "former_assignments_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "territory_snapshots"
            ADD CONSTRAINT "territory_snapshots_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "attendance"
            ADD CONSTRAINT "attendance_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "sessions_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "distributors"
            ADD CONSTRAINT "distributors_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "orders"
            ADD CONSTRAINT "orders_distributor_id_fkey" FOREIGN KEY ("distributor_id") REFERENCES "distributors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "salesmen"
            ADD CONSTRAINT "salesmen_distributor_id_fkey" FOREIGN KEY ("distributor_id") REFERENCES "distributors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "routes"
            ADD CONSTRAINT "routes_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "routes"
            ADD CONSTRAINT "routes_distributor_id_fkey" FOREIGN KEY ("distributor_id") REFERENCES "distributors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "routes"
            ADD CONSTRAINT "routes_salesman_id_fkey" FOREIGN KEY ("salesman_id") REFERENCES "salesmen"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "retailers"
            ADD CONSTRAINT "retailers_route_id_fkey" FOREIGN KEY ("route_id") REFERENCES "routes"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "insights"
            ADD CONSTRAINT "insights_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "insights"
            ADD CONSTRAINT "insights_retailer_id_fkey" FOREIGN KEY ("retailer_id") REFERENCES "retailers"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "photos"
            ADD CONSTRAINT "photos_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "early_tombstones"
            ADD CONSTRAINT "early_tombstones_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "salesman_activities"
            ADD CONSTRAINT "salesman_activities_salesman_id_fkey" FOREIGN KEY ("salesman_id") REFERENCES "salesmen"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "salesman_activities"
            ADD CONSTRAINT "salesman_activities_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stockists"
            ADD CONSTRAINT "stockists_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stores"
            ADD CONSTRAINT "stores_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stores"
            ADD CONSTRAINT "stores_route_id_fkey" FOREIGN KEY ("route_id") REFERENCES "routes"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "stores"
            ADD CONSTRAINT "stores_retailer_id_fkey" FOREIGN KEY ("retailer_id") REFERENCES "retailers"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "targets"
            ADD CONSTRAINT "targets_distributor_id_fkey" FOREIGN KEY ("distributor_id") REFERENCES "distributors"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "targets"
            ADD CONSTRAINT "targets_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "visits"
            ADD CONSTRAINT "visits_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "visits" DROP CONSTRAINT "visits_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "targets" DROP CONSTRAINT "targets_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "targets" DROP CONSTRAINT "targets_distributor_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "stores" DROP CONSTRAINT "stores_retailer_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "stores" DROP CONSTRAINT "stores_route_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "stores" DROP CONSTRAINT "stores_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "stockists" DROP CONSTRAINT "stockists_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "salesman_activities" DROP CONSTRAINT "salesman_activities_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "salesman_activities" DROP CONSTRAINT "salesman_activities_salesman_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "early_tombstones" DROP CONSTRAINT "early_tombstones_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "photos" DROP CONSTRAINT "photos_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "insights" DROP CONSTRAINT "insights_retailer_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "insights" DROP CONSTRAINT "insights_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "retailers" DROP CONSTRAINT "retailers_route_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "routes" DROP CONSTRAINT "routes_salesman_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "routes" DROP CONSTRAINT "routes_distributor_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "routes" DROP CONSTRAINT "routes_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "salesmen" DROP CONSTRAINT "salesmen_distributor_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "orders" DROP CONSTRAINT "orders_distributor_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "distributors" DROP CONSTRAINT "distributors_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "sessions_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "attendance" DROP CONSTRAINT "attendance_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "territory_snapshots" DROP CONSTRAINT "territory_snapshots_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "former_assignments" DROP CONSTRAINT "former_assignments_user_id_fkey"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "users_manager_id_fkey"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."visits_user_id_date_idx"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."visits_user_id_party_id_date_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "visits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."targets_user_id_month_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "targets"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."stores_user_id_created_at_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "stores"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."stockists_user_id_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "stockists"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."salesman_activities_user_id_month_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "salesman_activities"
        `);
    await queryRunner.query(`
            DROP TABLE "early_tombstones"
        `);
    await queryRunner.query(`
            DROP TABLE "photos"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."insights_user_id_created_at_id_idx"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."insights_user_id_received_at_id_idx"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."insights_user_id_retailer_id_idx"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."insights_user_id_date_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "insights"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."retailers_route_id_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "retailers"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."routes_user_id_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "routes"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."salesmen_distributor_id_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "salesmen"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."orders_distributor_id_status_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "orders"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."distributors_user_id_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "distributors"
        `);
    await queryRunner.query(`
            DROP TABLE "sign_in_attempts"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."sessions_user_id_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."attendance_user_id_received_at_id_idx"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."attendance_user_id_date_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "attendance"
        `);
    await queryRunner.query(`
            DROP TABLE "territory_snapshots"
        `);
    await queryRunner.query(`
            DROP TABLE "former_assignments"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."users_manager_id_idx"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."users_region_idx"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
  }
}
