import { stringify, type ParsedUrlQueryInput } from 'node:querystring';
import { DEFAULT_LOCALE, LOCALES, localeSchema, type Locale } from '@ovoo/core';
import type { NextFunction, Request, Response } from 'express';

/** The order of preference is `ui_locales`, the console session's language, `Accept-Language`. */
export function selectLocale(request: Request): Locale {
  const { ui_locales: uiLocales } = request.query;
  const languageTags = [
    ...(typeof uiLocales === 'string' ? uiLocales.split(' ') : []),
    request.session?.locale ?? '',
    ...request.acceptsLanguages(),
  ];
  const locales = languageTags.map(
    tag => localeSchema.safeParse(tag.toLowerCase().split('-')[0]).data,
  );
  return locales.find(Boolean) ?? DEFAULT_LOCALE;
}

/** Returns the relative URL of the current page with some query parameters replaced. */
export function createQueryUrl(query: object, overrides: ParsedUrlQueryInput = {}): string {
  return `?${stringify({ ...query, ...overrides })}`;
}

export function setPageLocals(request: Request, response: Response, next: NextFunction): void {
  // Links must not repeat the CSRF token of a multipart form.
  const { csrfToken, ...query } = request.query;
  Object.assign(response.locals, {
    locale: selectLocale(request),
    query,
    languageLinks: LOCALES.map(locale => ({
      locale,
      url: createQueryUrl(query, { ui_locales: locale }),
    })),
  });
  next();
}
