import { FILE_EXTENSIONS } from '@ovoo/core';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Column } from '../../components/Stack';
import { SyncIndicator } from '../../components/SyncIndicator';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import type { DocumentItem } from '../../media/DocumentService';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { RADII, SPACING } from '../../theme';
import { useTransferFraction } from './useTransferFraction';

interface DocumentCardProps {
  document: DocumentItem;
  onRemove?: () => void;
}

export function DocumentCard({ document, onRemove }: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const navigation = useRootNavigation();
  const { id: documentId, projectId, title, mimeType, bytes, file } = document;
  const transferFraction = useTransferFraction(documentId);
  const fileIcon = mimeType === 'application/pdf' ? FileText : FileImage;
  const missingFileKey =
    transferFraction === null ? 'errors.file_not_downloaded' : 'documents.downloading';
  const availability = t(file ? 'documents.availableOffline' : missingFileKey);
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={`${title}, ${availability}`}
        onPress={() => navigation.navigate('DocumentViewer', { projectId, documentId })}
        style={styles.content}>
        <IconTile icon={file ? fileIcon : CloudDownload} tone={file ? 'primary' : 'warning'} />
        <Column isFlexible gap="xs">
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${FILE_EXTENSIONS[mimeType].toUpperCase()} · ${formatFileSize(bytes)}`}
          </AppText>
          <AppText variant="captionStrong" color={file ? 'primary' : 'warning'}>
            {availability}
          </AppText>
          {transferFraction !== null && <ProgressBar label={title} fraction={transferFraction} />}
        </Column>
      </Touchable>
      <Column style={styles.actions}>
        {onRemove && (
          <IconButton
            icon={Trash}
            iconSize={20}
            variant="plain"
            label={t('documents.remove.action')}
            onPress={onRemove}
          />
        )}
        {document.syncState !== 'synced' && <SyncIndicator record={document} />}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingRight: 0,
    borderRadius: RADII.card,
  },
  actions: { gap: SPACING.sm, padding: 6 },
});
