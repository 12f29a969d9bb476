import type { Locale } from '@ovoo/core';
import { mapValues } from 'es-toolkit';
import * as common from './resources/common';
import * as documents from './resources/documents';
import * as errors from './resources/errors';
import * as exportFile from './resources/exportFile';
import * as map from './resources/map';
import * as pins from './resources/pins';
import * as projectDetail from './resources/projectDetail';
import * as projects from './resources/projects';
import * as recording from './resources/recording';
import * as recovery from './resources/recovery';
import * as session from './resources/session';
import * as settings from './resources/settings';
import * as signIn from './resources/signIn';
import * as summary from './resources/summary';

const NAMESPACES = {
  common,
  documents,
  errors,
  exportFile,
  map,
  pins,
  projectDetail,
  projects,
  recording,
  recovery,
  session,
  settings,
  signIn,
  summary,
};

export type Translations = { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['ko'] };

export function getTranslations(locale: Locale): Translations {
  return mapValues(NAMESPACES, namespace => namespace[locale]) as Translations;
}
