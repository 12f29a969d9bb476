import { z } from 'zod';

export const OAUTH_CLIENT_ID = 'ovoo-mobile';
export const OAUTH_REDIRECT_URI = 'com.ovoo.recorder:/oauth/callback';

export const tokenResponseSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().min(1),
  token_type: z.string(),
  expires_in: z.number(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;

export const oauthErrorSchema = z.object({
  error: z.string(),
  error_description: z.string().optional(),
});
