// Once released, a migration never changes, not by a space: backups are checked against its text.
export const createDiary = `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  sex TEXT NOT NULL CHECK (sex IN ('male', 'female')),
  birth_year INTEGER NOT NULL,
  height_cm REAL NOT NULL CHECK (height_cm BETWEEN 120 AND 230),
  weight_kg REAL NOT NULL CHECK (weight_kg BETWEEN 30 AND 300),
  water_goal_ml INTEGER NOT NULL CHECK (water_goal_ml BETWEEN 500 AND 6000),
  unit_system TEXT NOT NULL CHECK (unit_system IN ('metric', 'imperial')),
  language TEXT NOT NULL CHECK (language IN ('system', 'zh-Hans', 'en', 'ko')),
  onboarded INTEGER NOT NULL CHECK (onboarded IN (0, 1)),
  updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE session (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  weight_kg REAL CHECK (weight_kg BETWEEN 30 AND 300),
  profile_weight_kg REAL NOT NULL CHECK (profile_weight_kg BETWEEN 30 AND 300),
  note TEXT CHECK (length(note) <= 500),
  total_kcal INTEGER NOT NULL CHECK (total_kcal >= 0),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;
CREATE INDEX session_by_date ON session (date, created_at);
CREATE INDEX session_by_update ON session (updated_at);

CREATE TABLE strength_entry (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES session (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  position INTEGER NOT NULL,
  muscle_group TEXT NOT NULL
    CHECK (muscle_group IN ('chest', 'back', 'legs', 'shoulders', 'arms', 'core')),
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 300),
  intensity TEXT NOT NULL CHECK (intensity IN ('light', 'moderate', 'vigorous')),
  kcal INTEGER NOT NULL CHECK (kcal >= 0),
  UNIQUE (session_id, muscle_group)
) STRICT;
CREATE INDEX strength_entry_by_group ON strength_entry (muscle_group, date);

CREATE TABLE cardio_entry (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES session (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  position INTEGER NOT NULL,
  type TEXT NOT NULL CHECK (
    type IN ('walking', 'running', 'cycling', 'swimming', 'rowing', 'elliptical', 'jump_rope')
  ),
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 300),
  intensity TEXT NOT NULL CHECK (intensity IN ('light', 'moderate', 'vigorous')),
  kcal INTEGER NOT NULL CHECK (kcal >= 0),
  UNIQUE (session_id, position)
) STRICT;
CREATE INDEX cardio_entry_by_type ON cardio_entry (type, date);

CREATE TABLE water_entry (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  amount_ml INTEGER NOT NULL CHECK (amount_ml BETWEEN 50 AND 2000),
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX water_entry_by_date ON water_entry (date);

CREATE TABLE water_goal (
  from_date TEXT PRIMARY KEY CHECK (from_date IS date(from_date)),
  goal_ml INTEGER NOT NULL CHECK (goal_ml BETWEEN 500 AND 6000)
) STRICT;

CREATE TABLE body_fat_estimate (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  session_id TEXT UNIQUE REFERENCES session (id) ON DELETE CASCADE,
  weight_kg REAL NOT NULL CHECK (weight_kg BETWEEN 30 AND 300),
  bmi REAL NOT NULL,
  body_fat_pct REAL NOT NULL,
  created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX body_fat_estimate_by_date ON body_fat_estimate (date, created_at);

CREATE TABLE badge_award (
  id TEXT PRIMARY KEY,
  badge_key TEXT NOT NULL,
  week_start TEXT CHECK (week_start IS date(week_start)),
  awarded_at INTEGER NOT NULL
) STRICT;
CREATE INDEX badge_award_by_badge ON badge_award (badge_key, awarded_at);
CREATE UNIQUE INDEX badge_award_once_a_week ON badge_award (week_start, badge_key);
CREATE UNIQUE INDEX badge_award_once ON badge_award (badge_key) WHERE week_start IS NULL;

CREATE TABLE reminder (
  kind TEXT PRIMARY KEY CHECK (kind IN ('water', 'strength', 'cardio')),
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  time TEXT NOT NULL CHECK (time IS strftime('%H:%M', time)),
  weekdays TEXT NOT NULL CHECK (weekdays GLOB '[[][1-7]*]'),
  interval_hours INTEGER CHECK (interval_hours BETWEEN 1 AND 6),
  scheduled_ids TEXT NOT NULL,
  CHECK (kind = 'water' OR interval_hours IS NULL)
) STRICT;

CREATE TABLE draft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  written_on TEXT NOT NULL,
  form TEXT NOT NULL
) STRICT;

CREATE TABLE training_run (
  unit TEXT NOT NULL CHECK (unit IN ('day', 'week')),
  first_date TEXT NOT NULL,
  last_date TEXT NOT NULL CHECK (last_date >= first_date),
  length INTEGER NOT NULL CHECK (length > 0),
  PRIMARY KEY (unit, last_date)
) STRICT;
CREATE INDEX training_run_by_length ON training_run (unit, length);
`;
