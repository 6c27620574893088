import { createDiary } from './001_diary';

/** A database of format N has had the first N of these. New ones go at the end. */
export const MIGRATIONS: readonly string[] = [createDiary];
