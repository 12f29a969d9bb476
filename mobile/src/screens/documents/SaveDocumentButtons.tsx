import FileDown from 'lucide-react-native/icons/file-down';
import ImageDown from 'lucide-react-native/icons/image-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserServices } from '../../hooks/useServices';

/** At a font scale of 1. With larger text, the buttons wrap onto separate rows. */
const MIN_BUTTON_WIDTH = 140;

const SAVE_OPTIONS = [
  { format: 'pdf', icon: FileDown, labelKey: 'documents.saveAsPdf' },
  { format: 'image', icon: ImageDown, labelKey: 'documents.saveAsImage' },
] as const;
type SaveFormat = (typeof SAVE_OPTIONS)[number]['format'];

export function SaveDocumentButtons({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const { documents } = useUserServices();
  const { fontScale } = useWindowDimensions();
  const [requestedFormat, setRequestedFormat] = useState<SaveFormat>();
  const [shareDocument, isSharing] = useAsyncAction((format: SaveFormat) => {
    setRequestedFormat(format);
    return documents.shareDocument(documentId, format);
  });
  return (
    <Row isWrapping>
      {SAVE_OPTIONS.map(({ format, icon, labelKey }) => (
        <Button
          key={format}
          variant="surface"
          isCompact
          icon={icon}
          label={t(labelKey)}
          isLoading={isSharing && format === requestedFormat}
          onPress={() => shareDocument(format)}
          style={[styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, alignSelf: 'stretch', minHeight: 54 },
});
