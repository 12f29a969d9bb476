import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { ZoomableImage } from '../../components/ZoomableImage';
import type { DocumentItem } from '../../media/DocumentService';
import type { MessageErrorCode } from '../../store/errorCodes';
import { createThemedStyles, SPACING } from '../../theme';
import { PdfPages } from './PdfPages';

interface DocumentPagesProps extends Pick<DocumentItem, 'title' | 'mimeType'> {
  file: NonNullable<DocumentItem['file']>;
}

export function DocumentPages({ title, mimeType, file }: DocumentPagesProps): ReactElement {
  const styles = useStyles();
  const [errorCode, setErrorCode] = useState<MessageErrorCode | null>(null);
  if (errorCode)
    return <ErrorState error={{ code: errorCode }} onRetry={() => setErrorCode(null)} />;
  return (
    <View style={styles.viewport}>
      {mimeType === 'application/pdf' ? (
        <PdfPages path={file.path} title={title} onError={setErrorCode} />
      ) : (
        <ZoomableImage
          uri={file.uri}
          label={title}
          onError={() => setErrorCode('image_unreadable')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewport: { flex: 1, marginTop: SPACING.xs, overflow: 'hidden', backgroundColor: colors.track },
}));
