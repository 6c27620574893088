import * as v from 'valibot';

import { BADGES } from '../../rules/badges';
import { EVERY_DAY, mondayOf, type Day } from '../../rules/days';
import { LANGUAGE_CHOICES } from '../../rules/language';
import { LIMITS } from '../../rules/limits';
import type { LogForm } from '../../rules/logForm';
import { SEXES } from '../../rules/profile';
import { birthYearRange } from '../../rules/profileForm';
import { REMINDER_KINDS } from '../../rules/reminders';
import {
  daySchema,
  heightSchema,
  minutesSchema,
  noteSchema,
  numberIn,
  waterGoalSchema,
  waterSchema,
  weightSchema,
  wholeNumberIn,
} from '../../rules/schemas';
import {
  CARDIO_TYPES,
  GROUPS,
  groupsOf,
  INTENSITIES,
  isCardio,
  SUBJECTS,
} from '../../rules/training';
import { UNIT_SYSTEMS } from '../../rules/units';

export type RecordTable = {
  name: string;
  columns: Record<string, v.GenericSchema>;
  /** SQL for columns that are worked out again and not taken on trust. */
  derived?: Record<string, string>;
};

const id = v.pipe(v.string(), v.nonEmpty(), v.maxLength(100));
const timestamp = wholeNumberIn({ min: Date.UTC(1900, 0), max: Date.UTC(9999, 0) });
const intensity = v.picklist(INTENSITIES);

function jsonOf(schema: v.GenericSchema): v.GenericSchema {
  return v.pipe(v.string(), v.parseJson(), schema);
}

const weekdays = v.pipe(
  v.array(v.picklist(EVERY_DAY)),
  v.nonEmpty(),
  v.check((days) => new Set(days).size === days.length),
);

const logForm: v.GenericSchema<LogForm> = v.object({
  date: daySchema,
  entries: v.pipe(
    v.array(
      v.object({ key: v.number(), subject: v.picklist(SUBJECTS), minutes: v.string(), intensity }),
    ),
    v.check((entries) => {
      const cardio = entries.filter(isCardio).length;
      const holdsEachGroupOnce = groupsOf(entries).length + cardio === entries.length;
      return holdsEachGroupOnce && cardio <= LIMITS.cardioPerSession;
    }),
  ),
  weight: v.object({ text: v.string(), stored: v.optional(weightSchema) }),
  units: v.picklist(UNIT_SYSTEMS),
  updatesProfile: v.boolean(),
  note: v.string(),
});

function entryTable(name: string, subject: RecordTable['columns']): RecordTable {
  return {
    name,
    columns: {
      id,
      session_id: id,
      date: daySchema,
      position: wholeNumberIn({ min: 0, max: GROUPS.length + LIMITS.cardioPerSession }),
      ...subject,
      minutes: minutesSchema,
      intensity,
      kcal: wholeNumberIn({ min: 0, max: 20_000 }),
    },
    derived: { date: '(SELECT date FROM session WHERE session.id = session_id)' },
  };
}

/** The tables that a restore copies, parents first, with what each column may hold. */
export function recordTables(today: Day): RecordTable[] {
  return [
    {
      name: 'profile',
      columns: {
        id: v.literal(1),
        sex: v.picklist(SEXES),
        // A profile may have aged past the form's limit.
        birth_year: wholeNumberIn({ min: 1900, max: birthYearRange(today).max }),
        height_cm: heightSchema,
        weight_kg: weightSchema,
        water_goal_ml: waterGoalSchema,
        unit_system: v.picklist(UNIT_SYSTEMS),
        language: v.picklist(LANGUAGE_CHOICES),
        onboarded: v.literal(1),
        updated_at: timestamp,
      },
    },
    {
      name: 'session',
      columns: {
        id,
        date: daySchema,
        weight_kg: v.nullable(weightSchema),
        profile_weight_kg: weightSchema,
        note: v.nullable(noteSchema),
        total_kcal: v.number(),
        created_at: timestamp,
        updated_at: timestamp,
      },
    },
    entryTable('strength_entry', { muscle_group: v.picklist(GROUPS) }),
    entryTable('cardio_entry', { type: v.picklist(CARDIO_TYPES) }),
    {
      name: 'water_entry',
      columns: { id, date: daySchema, amount_ml: waterSchema, created_at: timestamp },
    },
    { name: 'water_goal', columns: { from_date: daySchema, goal_ml: waterGoalSchema } },
    {
      name: 'body_fat_estimate',
      columns: {
        id,
        date: daySchema,
        session_id: v.nullable(id),
        weight_kg: weightSchema,
        // The formula's own range, at the far corners of the allowed heights and weights.
        bmi: numberIn({ min: 5, max: 210 }),
        body_fat_pct: numberIn({ min: -10, max: 300 }),
        created_at: timestamp,
      },
    },
    {
      name: 'badge_award',
      columns: {
        id,
        badge_key: v.picklist(BADGES),
        week_start: v.nullable(
          v.pipe(
            daySchema,
            v.check((day) => mondayOf(day) === day),
          ),
        ),
        awarded_at: timestamp,
      },
    },
    {
      name: 'reminder',
      columns: {
        kind: v.picklist(REMINDER_KINDS),
        enabled: v.picklist([0, 1]),
        time: v.pipe(v.string(), v.isoTime()),
        weekdays: jsonOf(weekdays),
        interval_hours: v.nullable(wholeNumberIn(LIMITS.intervalHours)),
        scheduled_ids: v.string(),
      },
      // Those ids belonged to the phone that made the backup.
      derived: { scheduled_ids: "'[]'" },
    },
    { name: 'draft', columns: { id: v.literal(1), written_on: daySchema, form: jsonOf(logForm) } },
  ];
}
