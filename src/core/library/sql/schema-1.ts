const ADD_TO_TALLY = `
  INSERT INTO dayTallies
  VALUES (new.capturedOn, new.isUV, 1, new.byteSize, 1 - new.exported)
  ON CONFLICT DO UPDATE SET
    images = images + 1,
    bytes = bytes + excluded.bytes,
    unexported = unexported + excluded.unexported;`;

const TAKE_FROM_TALLY = `
  UPDATE dayTallies SET
    images = images - 1,
    bytes = bytes - old.byteSize,
    unexported = unexported - (1 - old.exported)
  WHERE capturedOn = old.capturedOn AND isUV = old.isUV;
  DELETE FROM dayTallies WHERE capturedOn = old.capturedOn AND images = 0;`;

const LOOSEN_OLD_FILE = `
  INSERT INTO looseFiles VALUES (old.filePath, 'delete') ON CONFLICT DO NOTHING;`;

const OWN_NEW_FILE = `
  DELETE FROM looseFiles WHERE filePath = new.filePath;`;

export const SCHEMA_1 = [
  `CREATE TABLE patients (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL,
    name TEXT,
    birthDate TEXT,
    recordNumber TEXT,
    notes TEXT,
    lastLesionNumber INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    foldedLabel TEXT NOT NULL,
    foldedRecordNumber TEXT
  )`,
  `CREATE INDEX patientsInOrder ON patients (sortKey, id, searchText)`,

  `CREATE TABLE lesions (
    id TEXT PRIMARY KEY NOT NULL,
    patientId TEXT NOT NULL REFERENCES patients ON DELETE CASCADE,
    number INTEGER NOT NULL,
    label TEXT NOT NULL,
    siteX REAL NOT NULL,
    siteY REAL NOT NULL,
    siteZ REAL NOT NULL,
    siteRegion TEXT NOT NULL,
    siteDetail TEXT,
    note TEXT,
    nextCheckOn TEXT,
    archived INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    UNIQUE (patientId, number)
  )`,
  `CREATE INDEX lesionsToCheck ON lesions (nextCheckOn, patientId)
    WHERE nextCheckOn IS NOT NULL AND archived = 0`,

  `CREATE TABLE images (
    id TEXT PRIMARY KEY NOT NULL,
    lesionId TEXT NOT NULL REFERENCES lesions ON DELETE CASCADE,
    capturedAt TEXT NOT NULL,
    filePath TEXT NOT NULL UNIQUE,
    sha256 TEXT NOT NULL,
    byteSize INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    zoom TEXT NOT NULL,
    isUV INTEGER NOT NULL,
    dermatoscope INTEGER,
    polarized INTEGER,
    exposureBias REAL,
    whiteBalanceKelvin INTEGER,
    tint REAL,
    focusPosition REAL,
    focusByHand INTEGER NOT NULL,
    ringX REAL,
    ringY REAL,
    exported INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    capturedOn TEXT NOT NULL,
    capturedMs INTEGER NOT NULL
  )`,
  `CREATE INDEX imagesInOrder ON images (capturedOn, capturedMs, id, isUV)`,
  `CREATE INDEX imagesOfLesion ON images (lesionId, capturedOn, capturedMs, id)`,

  // Lets the album and the totals skip a scan of every image.
  `CREATE TABLE dayTallies (
    capturedOn TEXT NOT NULL,
    isUV INTEGER NOT NULL,
    images INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    unexported INTEGER NOT NULL,
    PRIMARY KEY (capturedOn, isUV)
  ) WITHOUT ROWID`,

  `CREATE TABLE looseFiles (
    filePath TEXT PRIMARY KEY NOT NULL,
    cause TEXT NOT NULL
  ) WITHOUT ROWID`,
  `CREATE TRIGGER ownedFileIsNeverLoose BEFORE INSERT ON looseFiles
    WHEN EXISTS (SELECT 1 FROM images WHERE filePath = new.filePath)
    BEGIN SELECT RAISE(IGNORE); END`,

  `CREATE TRIGGER imageAdded AFTER INSERT ON images
    BEGIN ${ADD_TO_TALLY} ${OWN_NEW_FILE} END`,
  `CREATE TRIGGER imageDeleted AFTER DELETE ON images
    BEGIN ${TAKE_FROM_TALLY} ${LOOSEN_OLD_FILE} END`,
  `CREATE TRIGGER imageChanged AFTER UPDATE ON images
    BEGIN ${TAKE_FROM_TALLY} ${ADD_TO_TALLY} END`,
  `CREATE TRIGGER imageFileChanged AFTER UPDATE OF filePath ON images
    WHEN old.filePath <> new.filePath
    BEGIN ${OWN_NEW_FILE} ${LOOSEN_OLD_FILE} END`,

  `CREATE TABLE settings (
    name TEXT PRIMARY KEY NOT NULL,
    json TEXT NOT NULL
  ) WITHOUT ROWID`,
];
