-- Up Migration

CREATE TABLE releases (
    id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    -- The release that was active when this one was published: the default target of a rollback.
    previous_release_id integer REFERENCES releases ON DELETE SET NULL,
    published_at timestamptz NOT NULL DEFAULT clock_timestamp(),
    published_by text NOT NULL DEFAULT session_user,
    summary text NOT NULL,
    -- When another release last replaced this one.
    deactivated_at timestamptz
);

CREATE TABLE active_release (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    release_id integer NOT NULL REFERENCES releases
);

CREATE TABLE resource_bodies (
    hash text PRIMARY KEY,
    gzip_body bytea NOT NULL
);

CREATE TABLE release_resources (
    release_id integer NOT NULL REFERENCES releases ON DELETE CASCADE,
    feed_key text NOT NULL,
    hash text NOT NULL REFERENCES resource_bodies,
    record_count integer NOT NULL,
    PRIMARY KEY (release_id, feed_key)
);

CREATE INDEX ON release_resources (hash);

CREATE TABLE media_files (
    file_name text PRIMARY KEY,
    content_type text NOT NULL,
    byte_length integer NOT NULL
);

CREATE TABLE media_chunks (
    file_name text NOT NULL REFERENCES media_files ON DELETE CASCADE,
    chunk_index integer NOT NULL,
    data bytea NOT NULL,
    PRIMARY KEY (file_name, chunk_index)
);

CREATE TABLE release_media (
    release_id integer NOT NULL REFERENCES releases ON DELETE CASCADE,
    file_name text NOT NULL REFERENCES media_files,
    PRIMARY KEY (release_id, file_name)
);

CREATE INDEX ON release_media (file_name);

-- These values are already compressed.
ALTER TABLE resource_bodies ALTER COLUMN gzip_body SET STORAGE EXTERNAL;
ALTER TABLE media_chunks ALTER COLUMN data SET STORAGE EXTERNAL;
