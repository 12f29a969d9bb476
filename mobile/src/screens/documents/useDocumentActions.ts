import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/Dialog';
import { showToast } from '../../components/Toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserServices } from '../../hooks/useServices';
import type { DocumentItem } from '../../media/DocumentService';

interface DocumentActions {
  attachDocument: (projectId: string) => void;
  isAttaching: boolean;
  removeDocument: (document: DocumentItem) => void;
}

interface DocumentActionCallbacks {
  onAttached?: (documentId: string) => void;
  onRemoved?: () => void;
}

export function useDocumentActions({
  onAttached,
  onRemoved,
}: DocumentActionCallbacks = {}): DocumentActions {
  const { t } = useTranslation();
  const { documents } = useUserServices();
  const { showConfirmation } = useDialogs();

  const [attachDocument, isAttaching] = useAsyncAction(async (projectId: string) => {
    const documentId = await documents.attachDocument(projectId);
    if (documentId === null) return;
    showToast(t('documents.attached'));
    onAttached?.(documentId);
  });

  const [removeDocument] = useAsyncAction(async ({ id, title }: DocumentItem) => {
    const isConfirmed = await showConfirmation({
      title: t('documents.remove.title'),
      message: t('documents.remove.message', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await documents.removeDocument(id);
    onRemoved?.();
  });

  return { attachDocument, isAttaching, removeDocument };
}
