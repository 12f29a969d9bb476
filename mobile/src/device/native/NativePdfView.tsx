import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../views';
import { convertPathToUri } from './fileUri';

const FIT_WIDTH_POLICY = 0;
const MAX_SCALE = 5;

export function NativePdfView({
  path,
  accessibilityLabel,
  scale,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.view}>
      <Pdf
        source={{ uri: convertPathToUri(path) }}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH_POLICY}
        scale={scale}
        maxScale={MAX_SCALE}
        renderActivityIndicator={() => <ActivityIndicator />}
        onLoadComplete={pageCount => onPageChange(1, pageCount)}
        onPageChanged={onPageChange}
        onError={({ message }) =>
          onError(message.startsWith('Password required') ? 'password_required' : 'unreadable')
        }
        style={styles.view}
      />
    </View>
  );
}

const styles = StyleSheet.create({ view: { flex: 1, backgroundColor: 'transparent' } });
