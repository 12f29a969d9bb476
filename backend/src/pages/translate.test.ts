import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_STATUSES, USER_ROLES, type Locale } from '@ovoo/core';
import { difference, flattenObject, mapValues } from 'es-toolkit';
import { ACCOUNT_STATUSES } from '../admin/accounts/accounts.dto';
import { ADMINISTRATOR_ROLES } from '../admin/administrators/administrators.repository';
import { AUDIT_ACTIONS } from '../admin/audit/audit.dto';
import { getTranslations } from './translate';

const VIEW_DIRECTORY = path.join(__dirname, '../../views');
const templates = readdirSync(VIEW_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter(fileName => fileName.endsWith('.hbs'))
  .map(fileName => readFileSync(path.join(VIEW_DIRECTORY, fileName), 'utf8'))
  .join('\n');

function getPlaceholdersByKey(locale: Locale) {
  return mapValues(
    flattenObject(getTranslations(locale)),
    text => text.match(/{{\w+}}/g)?.sort() ?? [],
  );
}

test('Korean and Mongolian have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey('mn')).toEqual(getPlaceholdersByKey('ko'));
});

test('every key of a template, role, status and audit action is translated', () => {
  const usedKeys = [
    ...templates.match(/(?<=[{(]t ")\w+\.\w+/g),
    ...[...USER_ROLES, ...ADMINISTRATOR_ROLES].map(role => `roles.${role}`),
    ...[...PROJECT_STATUSES, ...ACCOUNT_STATUSES].map(status => `statuses.${status}`),
    ...AUDIT_ACTIONS.map(action => `auditActions.${action}`),
  ];
  expect(difference(usedKeys, Object.keys(getPlaceholdersByKey('ko')))).toEqual([]);
});

test('no template has untranslated Korean or Mongolian text, or an unescaped expression', () => {
  expect(templates.match(/[\p{Script=Hangul}\p{Script=Cyrillic}]+|\{\{[{&]/gu)).toBeNull();
});
