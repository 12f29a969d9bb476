import { compact, uniq } from 'es-toolkit';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { SyncIndicator } from '../../components/SyncIndicator';
import { parseErrorCode } from '../../store/errorCodes';
import { useListFailedRecordsQuery } from '../../store/settingsApi';
import { SettingsListRow } from './SettingsListRow';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

export const FailedRecordList = memo(function FailedRecordList(): ReactElement {
  const { t } = useTranslation();
  const { data: records = [] } = useListFailedRecordsQuery();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextPageSize = Math.min(PAGE_SIZE, records.length - rowCount);
  return (
    <>
      {records
        .slice(0, rowCount)
        .map(({ id, entity, recordId, label, projectName, syncErrorCode }) => (
          <SettingsListRow key={id}>
            <Column isFlexible gap="xs">
              <AppText variant="label" numberOfLines={2}>
                {uniq(compact([t(`settings.sync.entities.${entity}`), label, projectName])).join(
                  ' · ',
                )}
              </AppText>
              <AppText variant="caption" color="error">
                {t(`errors.${parseErrorCode(syncErrorCode)}`)}
              </AppText>
            </Column>
            <SyncIndicator record={{ id: recordId, syncState: 'error', syncErrorCode }} />
          </SettingsListRow>
        ))}
      {nextPageSize > 0 && (
        <Button
          variant="neutral"
          isCompact
          label={t('settings.sync.showMoreFailures', { count: nextPageSize })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
});
