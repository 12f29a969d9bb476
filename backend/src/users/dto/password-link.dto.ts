import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export class PasswordLinkDto extends createZodDto(z.object({ token: z.string().catch('') })) {}
