import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import type { PdfViewProps } from '../../device';
import { useDeviceServices } from '../../hooks/useServices';
import type { MessageErrorCode } from '../../store/errorCodes';
import { createThemedStyles, RADII, SPACING } from '../../theme';

const MIN_SCALE = 1;
const MAX_SCALE = 3;
const SCALE_STEP = 0.5;

interface PdfPagesProps {
  path: string;
  title: string;
  onError: (code: MessageErrorCode) => void;
}

export function PdfPages({ path, title, onError }: PdfPagesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useDeviceServices();
  const [scale, setScale] = useState(MIN_SCALE);
  const [page, setPage] = useState<{ pageNumber: number; pageCount: number }>();

  const handlePageChange = useCallback<PdfViewProps['onPageChange']>(
    (pageNumber, pageCount) => setPage({ pageNumber, pageCount }),
    [],
  );
  const handleError = useCallback<PdfViewProps['onError']>(
    cause => onError(cause === 'password_required' ? 'pdf_password_protected' : 'pdf_unreadable'),
    [onError],
  );

  return (
    <>
      <PdfView
        path={path}
        accessibilityLabel={title}
        scale={scale}
        onPageChange={handlePageChange}
        onError={handleError}
      />
      {page && (
        <Row gap="xs" style={styles.toolbar}>
          <IconButton
            icon={Minus}
            variant="plain"
            label={t('common.zoomOut')}
            isDisabled={scale === MIN_SCALE}
            onPress={() => setScale(scale - SCALE_STEP)}
          />
          <AppText variant="label" isNumeric maxFontSizeMultiplier={1.5}>
            {t('documents.pageNumber', page)}
          </AppText>
          <IconButton
            icon={Plus}
            variant="plain"
            label={t('common.zoomIn')}
            isDisabled={scale === MAX_SCALE}
            onPress={() => setScale(scale + SCALE_STEP)}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toolbar: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
