import { OAUTH_CLIENT_ID, oauthErrorSchema, tokenResponseSchema } from '@ovoo/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';

export const authorizationRequestSchema = z.object({
  client_id: z.literal(OAUTH_CLIENT_ID),
  response_type: z.literal('code'),
  redirect_uri: z.string(),
  state: z
    .string()
    .regex(/^[\x20-\x7e]{0,1024}$/)
    .optional(),
  code_challenge: z.base64url().length(43),
  code_challenge_method: z.literal('S256').default('S256'),
});
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

export class TokenRequestDto extends createZodDto(
  z.object({
    grant_type: z.string().describe('authorization_code or refresh_token'),
    client_id: z.string().default(OAUTH_CLIENT_ID),
    code: z.string().optional(),
    code_verifier: z.string().optional(),
    redirect_uri: z.string().optional(),
    refresh_token: z.string().optional(),
  }),
) {}

export class RevocationRequestDto extends createZodDto(z.object({ token: z.string() })) {}

export class TokenResponseDto extends createZodDto(tokenResponseSchema) {}

export class OAuthErrorDto extends createZodDto(oauthErrorSchema) {}
