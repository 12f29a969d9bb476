import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { ScreenScrollView } from '../../components/Screen';
import { useSyncRefreshControl } from '../../hooks/useSyncRefreshControl';
import { useListDocumentsQuery } from '../../store/documentApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsStaff } from '../../store/sessionSlice';
import { SPACING } from '../../theme';
import { DocumentCard } from './DocumentCard';
import { useDocumentActions } from './useDocumentActions';

interface DocumentsTabProps {
  projectId: string;
}

export function DocumentsTab({ projectId }: DocumentsTabProps): ReactElement {
  const { t } = useTranslation();
  const isStaff = useAppSelector(selectIsStaff);
  const query = useListDocumentsQuery(projectId);
  const { attachDocument, isAttaching, removeDocument } = useDocumentActions();
  const refreshControl = useSyncRefreshControl();
  const attachAction: ButtonProps = {
    icon: Paperclip,
    label: t('documents.attach'),
    isLoading: isAttaching,
    onPress: () => attachDocument(projectId),
  };

  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <EmptyState
        icon={FileText}
        title={t('documents.empty.title')}
        message={t(isStaff ? 'documents.empty.staff' : 'documents.empty.guide')}
        action={isStaff ? attachAction : undefined}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={{ gap: SPACING.md }}>
      {query.data.map(document => (
        <DocumentCard
          key={document.id}
          document={document}
          onRemove={isStaff ? () => removeDocument(document) : undefined}
        />
      ))}
      {isStaff && <Button variant="surface" {...attachAction} />}
    </ScreenScrollView>
  );
}
