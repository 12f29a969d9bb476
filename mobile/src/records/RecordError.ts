export type RecordErrorCode =
  | 'record_deleted'
  | 'role_forbidden'
  | 'image_unreadable'
  | 'file_empty'
  | 'file_too_large'
  | 'file_type_unsupported'
  | 'file_missing'
  | 'file_not_downloaded'
  | 'pdf_password_protected'
  | 'pdf_unreadable';

/** An expected failure of a user's action. Screens translate `code`. */
export class RecordError extends Error {
  constructor(
    readonly code: RecordErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'RecordError';
  }
}
