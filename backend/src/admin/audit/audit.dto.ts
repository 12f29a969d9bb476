import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { createFilterSchema, pageNumberSchema } from '../query.schemas';

export const AUDIT_ACTIONS = [
  'account_approved',
  'account_rejected',
  'role_changed',
  'account_disabled',
  'account_enabled',
  'devices_signed_out',
  'password_link_issued',
  'draft_created',
  'document_assigned',
  'document_removed',
  'projects_exported',
  'deletion_completed',
  'account_erased',
  'signed_in',
  'signed_out',
  'administrator_created',
  'administrator_reset',
  'administrator_disabled',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export class AuditFilterDto extends createZodDto(
  z.object({ action: createFilterSchema(z.enum(AUDIT_ACTIONS)), page: pageNumberSchema }),
) {}
