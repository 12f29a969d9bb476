import {
  CATEGORY_IDS,
  formatKilometers,
  getCategoryLabel,
  SPREADSHEET_CSV_OPTIONS,
  type Locale,
} from '@ovoo/core';
import { stringify } from 'csv-stringify/sync';
import { translateKey } from '../../pages/translate';
import { createDatetimeFormatter } from '../../pages/view-helpers';
import type { ProjectReport } from './project-reports.service';

type Column = [header: string, getCell: (project: ProjectReport) => unknown];

export function createProjectCsv(
  projects: ProjectReport[],
  locale: Locale,
  timeZone: string,
): string {
  const t = (key: string): string => translateKey(locale, key);
  const formatDatetime = createDatetimeFormatter(timeZone);
  const columns: Column[] = [
    [t('projects.name'), project => project.name],
    [t('projects.owner'), project => project.ownerName],
    [t('fields.email'), project => project.ownerEmail],
    [t('projects.startDate'), project => project.startDate],
    [t('projects.endDate'), project => project.endDate],
    [t('console.status'), project => t(`statuses.${project.status}`)],
    [`${t('projects.length')} (km)`, project => Number(formatKilometers(project.lengthM))],
    [`${t('projects.gapLength')} (km)`, project => Number(formatKilometers(project.gapLengthM))],
    [t('projects.points'), project => project.pointCount],
    [t('projects.pins'), project => project.pinCount],
    ...CATEGORY_IDS.map((categoryId): Column => [
      getCategoryLabel(categoryId, locale),
      project => project.categories.find(({ id }) => id === categoryId)?.pinCount,
    ]),
    [t('projects.photos'), project => project.photoCount],
    [t('documents.title'), project => project.documentCount],
    [
      `${t('console.lastSync')} (${timeZone})`,
      project => project.lastSyncAt && formatDatetime(project.lastSyncAt),
    ],
    [
      t('projects.lengthPerDay'),
      project =>
        project.days.map(day => `${day.localDate}: ${formatKilometers(day.lengthM)} km`).join('; '),
    ],
  ];
  return stringify(
    [
      columns.map(([header]) => header),
      ...projects.map(project => columns.map(([, getCell]) => getCell(project))),
    ],
    SPREADSHEET_CSV_OPTIONS,
  );
}
