import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen, ScreenHeader } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useGetDocumentQuery } from '../../store/documentApi';
import { useAppSelector } from '../../store/hooks';
import { selectIsStaff } from '../../store/sessionSlice';
import { DocumentDownloadState } from './DocumentDownloadState';
import { DocumentPages } from './DocumentPages';
import { SaveDocumentButtons } from './SaveDocumentButtons';
import { useDocumentActions } from './useDocumentActions';

export function DocumentViewerScreen({
  route,
  navigation,
}: RootScreenProps<'DocumentViewer'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const isStaff = useAppSelector(selectIsStaff);
  const query = useGetDocumentQuery(route.params.documentId);
  const document = query.data;
  const { attachDocument, isAttaching, removeDocument } = useDocumentActions({
    onAttached: documentId => navigation.setParams({ documentId }),
    onRemoved: () => navigation.goBack(),
  });

  function renderContent(): ReactElement {
    if (!document) return <QueryFallback query={query} />;
    if (!document.file) return <DocumentDownloadState documentId={document.id} />;
    return <DocumentPages key={document.id} {...document} file={document.file} />;
  }

  const staffActions = isStaff && document && (
    <>
      <IconButton
        icon={Paperclip}
        label={t('documents.attach')}
        isDisabled={isAttaching}
        onPress={() => attachDocument(projectId)}
      />
      <IconButton
        icon={Trash}
        label={t('documents.remove.action')}
        onPress={() => removeDocument(document)}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={document?.title ?? t('documents.title')} actions={staffActions} />
      }
      footer={document?.file && <SaveDocumentButtons documentId={document.id} />}>
      {renderContent()}
    </Screen>
  );
}
