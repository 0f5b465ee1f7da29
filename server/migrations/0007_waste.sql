-- +goose Up
CREATE DOMAIN waste_type AS text CHECK (VALUE IN (
    'residual', 'organic', 'paper', 'packaging', 'glass', 'garden', 'bulky', 'hazardous',
    'christmas_tree', 'other'
));

CREATE TABLE waste_collections (
    id         uuid PRIMARY KEY,
    village_id text NOT NULL,
    date       date NOT NULL,
    type       waste_type NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (village_id, date, type)
);

-- A date that was moved or removed by hand, so that a preview can warn before an import brings it
-- back. collection_id is where it was moved to, or NULL.
CREATE TABLE waste_corrections (
    village_id    text NOT NULL,
    date          date NOT NULL,
    type          waste_type NOT NULL,
    collection_id uuid REFERENCES waste_collections (id) ON DELETE SET NULL,
    PRIMARY KEY (village_id, date, type)
);

CREATE INDEX waste_corrections_collection_id ON waste_corrections (collection_id);
