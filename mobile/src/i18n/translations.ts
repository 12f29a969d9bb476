import type { Locale } from '@ovoo/core';
import { mapValues } from 'es-toolkit';
import * as common from './resources/common';
import * as errors from './resources/errors';
import * as map from './resources/map';
import * as pins from './resources/pins';
import * as projectDetail from './resources/projectDetail';
import * as projects from './resources/projects';
import * as recovery from './resources/recovery';
import * as session from './resources/session';
import * as signIn from './resources/signIn';

const NAMESPACES = {
  common,
  errors,
  map,
  pins,
  projectDetail,
  projects,
  recovery,
  session,
  signIn,
};

export type Translations = { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['ko'] };

export function getTranslations(locale: Locale): Translations {
  return mapValues(NAMESPACES, namespace => namespace[locale]) as Translations;
}
