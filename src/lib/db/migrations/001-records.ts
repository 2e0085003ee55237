const RECORD_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  syncState TEXT NOT NULL,
  syncedAt TEXT,
  syncError TEXT`;

const ADD_NEW_ENTRY_TO_TOTAL = `
  INSERT INTO dailyTotal
  SELECT NEW.businessId, NEW.date, NEW.type, NEW.category, NEW.amountCents, 1
  WHERE NEW.deletedAt IS NULL
  ON CONFLICT DO UPDATE
  SET amountCents = amountCents + excluded.amountCents, entryCount = entryCount + 1;`;

const MATCHES_OLD_ENTRY = `
  businessId = OLD.businessId AND date = OLD.date AND type = OLD.type AND category = OLD.category`;

const SUBTRACT_OLD_ENTRY_FROM_TOTAL = `
  UPDATE dailyTotal SET amountCents = amountCents - OLD.amountCents, entryCount = entryCount - 1
  WHERE OLD.deletedAt IS NULL AND ${MATCHES_OLD_ENTRY};
  DELETE FROM dailyTotal WHERE entryCount = 0 AND ${MATCHES_OLD_ENTRY};`;

// Records have no foreign keys to each other, because sync may deliver a child before its parent.
export const CREATE_RECORD_TABLES = `
  -- At most one row: the account, guest or signed in, that owns every row of the record tables.
  CREATE TABLE account (
    id TEXT PRIMARY KEY NOT NULL,
    contactEmail TEXT,
    createdAt TEXT NOT NULL,
    isGuest INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE preference (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) STRICT;

  CREATE TABLE business (
    ${RECORD_COLUMNS},
    accountId TEXT REFERENCES account (id) ON UPDATE CASCADE,
    name TEXT NOT NULL,
    currency TEXT NOT NULL,
    state TEXT,
    createdAt TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE TRIGGER assignBusinessAccount AFTER INSERT ON business BEGIN
    UPDATE business SET accountId = (SELECT id FROM account) WHERE id = NEW.id;
  END;

  CREATE TABLE material (
    ${RECORD_COLUMNS},
    businessId TEXT NOT NULL,
    name TEXT NOT NULL,
    unit TEXT NOT NULL,
    costPerUnitCents INTEGER NOT NULL,
    packCostCents INTEGER,
    packQuantity REAL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX materialByName ON material (businessId, searchText, id);

  CREATE TABLE product (
    ${RECORD_COLUMNS},
    businessId TEXT NOT NULL,
    name TEXT NOT NULL,
    priceCents INTEGER NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX productByName ON product (businessId, searchText, id);

  CREATE TABLE productMaterial (
    ${RECORD_COLUMNS},
    productId TEXT NOT NULL,
    materialId TEXT NOT NULL,
    quantityPerUnit REAL NOT NULL
  ) STRICT;
  CREATE INDEX productMaterialByProduct ON productMaterial (productId);
  CREATE INDEX productMaterialByMaterial ON productMaterial (materialId);

  CREATE TABLE goal (
    ${RECORD_COLUMNS},
    businessId TEXT NOT NULL,
    month TEXT NOT NULL,
    targetCents INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX goalByMonth ON goal (businessId, month);

  CREATE TABLE entry (
    ${RECORD_COLUMNS},
    businessId TEXT NOT NULL,
    type TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    date TEXT NOT NULL,
    category TEXT NOT NULL,
    note TEXT,
    productId TEXT,
    quantity INTEGER,
    createdAt TEXT NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  -- The columns after createdAt let a search scan this index without reading the table.
  CREATE INDEX entryByDate
    ON entry (businessId, date, createdAt, deletedAt, searchText, amountCents, productId);

  -- Sums of live entries, maintained by triggers. Totals read this table, so their cost depends on
  -- the number of days and not on the number of entries.
  CREATE TABLE dailyTotal (
    businessId TEXT NOT NULL,
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    category TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    entryCount INTEGER NOT NULL,
    PRIMARY KEY (businessId, date, type, category)
  ) STRICT, WITHOUT ROWID;
  CREATE TRIGGER updateTotalAfterInsert AFTER INSERT ON entry BEGIN
    ${ADD_NEW_ENTRY_TO_TOTAL}
  END;
  CREATE TRIGGER updateTotalAfterUpdate
  AFTER UPDATE OF businessId, date, type, category, amountCents, deletedAt ON entry BEGIN
    ${SUBTRACT_OLD_ENTRY_FROM_TOTAL}
    ${ADD_NEW_ENTRY_TO_TOTAL}
  END;
  CREATE TRIGGER updateTotalAfterDelete AFTER DELETE ON entry BEGIN
    ${SUBTRACT_OLD_ENTRY_FROM_TOTAL}
  END
`;
