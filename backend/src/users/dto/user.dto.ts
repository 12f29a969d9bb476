import { updateUserRequestSchema, userSchema } from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';

export class UserDto extends createZodDto(userSchema) {}

export class UpdateUserDto extends createZodDto(updateUserRequestSchema) {}
