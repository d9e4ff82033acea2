import { CodedError } from '../errors';

export type BackupErrorCode =
  | 'too_large'
  | 'unreadable_archive'
  | 'not_a_backup'
  | 'newer_version'
  | 'invalid_manifest'
  | 'dangling_reference'
  | 'unsafe_path'
  | 'unexpected_entry'
  | 'missing_photo'
  | 'corrupt_photo'
  | 'photo_write_failed';

export class BackupError extends CodedError<BackupErrorCode> {}
