// MIGRATIONS[n] lists the statements that turn format version n into n + 1.
// A released migration never changes: append a new one.
export const MIGRATIONS = [
  [
    `CREATE TABLE children (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 20),
      avatarColor TEXT NOT NULL,
      avatarAnimal TEXT NOT NULL,
      sortOrder INTEGER NOT NULL,
      createdAt TEXT NOT NULL
    ) STRICT`,

    `CREATE TABLE habits (
      id TEXT PRIMARY KEY,
      childId TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
      title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 40),
      icon TEXT NOT NULL CHECK (icon <> ''),
      species TEXT NOT NULL,
      routine TEXT NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN ('check', 'count')),
      target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 50),
      unit TEXT CHECK ((unit IS NULL) = (kind = 'check')),
      isWater INTEGER NOT NULL,
      schedule TEXT NOT NULL,
      reminderTime TEXT,
      waterInterval TEXT,
      status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'graduated')),
      currentStreak INTEGER NOT NULL DEFAULT 0 CHECK (currentStreak >= 0),
      bestStreak INTEGER NOT NULL DEFAULT 0 CHECK (bestStreak >= currentStreak),
      isDrooping INTEGER NOT NULL DEFAULT 0,
      graduatedAt TEXT,
      templateId TEXT,
      sortOrder INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      lastEvaluatedDate TEXT NOT NULL
    ) STRICT`,

    'CREATE INDEX habitsByChild ON habits (childId, sortOrder)',

    `CREATE TABLE habitRevisions (
      habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
      effectiveDate TEXT NOT NULL CHECK (effectiveDate IS date(effectiveDate)),
      kind TEXT NOT NULL CHECK (kind IN ('check', 'count')),
      target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 50),
      unit TEXT,
      schedule TEXT NOT NULL,
      isPaused INTEGER NOT NULL,
      endsPause INTEGER NOT NULL,
      PRIMARY KEY (habitId, effectiveDate)
    ) STRICT, WITHOUT ROWID`,

    `CREATE TABLE entries (
      habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
      date TEXT NOT NULL CHECK (date IS date(date)),
      id TEXT NOT NULL,
      count INTEGER NOT NULL CHECK (count >= 0),
      target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 50),
      done INTEGER GENERATED ALWAYS AS (count >= target) STORED,
      updatedAt TEXT NOT NULL,
      PRIMARY KEY (habitId, date)
    ) STRICT, WITHOUT ROWID`,

    `CREATE TABLE milestones (
      id TEXT PRIMARY KEY,
      habitId TEXT NOT NULL REFERENCES habits ON DELETE CASCADE,
      day INTEGER NOT NULL CHECK (day IN (7, 14, 22)),
      reachedAt TEXT NOT NULL,
      celebrated INTEGER NOT NULL DEFAULT 0,
      UNIQUE (habitId, day)
    ) STRICT`,

    `CREATE TABLE scheduleExceptions (
      id TEXT PRIMARY KEY,
      childId TEXT REFERENCES children ON DELETE CASCADE,
      reason TEXT NOT NULL,
      startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
      endDate TEXT NOT NULL CHECK (endDate IS date(endDate)),
      repeatWeeks INTEGER NOT NULL CHECK (repeatWeeks IN (0, 1, 2)),
      stopDate TEXT,
      CHECK (endDate >= startDate)
    ) STRICT`,

    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      pinHash TEXT NOT NULL,
      biometricEnabled INTEGER NOT NULL DEFAULT 0,
      failedPinCount INTEGER NOT NULL DEFAULT 0 CHECK (failedPinCount >= 0),
      lockoutUntil TEXT,
      recoveryCodeHash TEXT,
      recoveryOfferDismissed INTEGER NOT NULL DEFAULT 0,
      remindersEnabled INTEGER NOT NULL DEFAULT 1,
      soundEnabled INTEGER NOT NULL DEFAULT 1,
      appearance TEXT NOT NULL DEFAULT 'system'
        CHECK (appearance IN ('system', 'light', 'dark')),
      language TEXT,
      gardenChildId TEXT REFERENCES children ON DELETE SET NULL
    ) STRICT`,

    `CREATE TABLE entitlement (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      isPro INTEGER NOT NULL,
      inTrial INTEGER NOT NULL,
      expiresAt TEXT,
      lastCheckedAt TEXT NOT NULL
    ) STRICT`,
  ],
];
