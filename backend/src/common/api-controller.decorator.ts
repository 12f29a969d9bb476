import { applyDecorators, Controller } from '@nestjs/common';
import { ApiBearerAuth, ApiDefaultResponse } from '@nestjs/swagger';
import { errorResponseSchema } from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';

class ErrorResponseDto extends createZodDto(errorResponseSchema) {}

/** A controller whose routes are documented with the bearer token and the error body. */
export function ApiController(): ClassDecorator {
  return applyDecorators(
    Controller(),
    ApiBearerAuth(),
    ApiDefaultResponse({ type: ErrorResponseDto, description: 'The request failed.' }),
  );
}
