export type RefusalCause =
  | 'dayFull'
  | 'tooManyAlarms'
  | 'notificationsDenied'
  | 'emptyFile'
  | 'hugeFile'
  | 'foreignFile'
  | 'newerFile'
  | 'damagedFile'
  | 'alteredTables'
  | 'invalidRecords';

/** A request turned down for a cause that the user can be told. Nothing has changed. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalCause) {
    super(reason);
  }
}

export function isRefusal(error: unknown, reason: RefusalCause): boolean {
  return error instanceof Refusal && error.reason === reason;
}
