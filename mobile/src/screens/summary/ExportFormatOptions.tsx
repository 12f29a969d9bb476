import ChartColumn from 'lucide-react-native/icons/chart-column';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { ExportFormat } from '../../export/ExportService';
import { createThemedStyles, SPACING } from '../../theme';

const FORMAT_OPTIONS = [
  { format: 'gpx', icon: Route },
  { format: 'pins_csv', icon: MapPin },
  { format: 'days_csv', icon: ChartColumn },
] as const;

interface ExportFormatOptionsProps {
  selectedFormat: ExportFormat;
  /** Returns null for a format that can be exported. */
  getUnavailableReason: (format: ExportFormat) => string | null;
  onSelect: (format: ExportFormat) => void;
}

export function ExportFormatOptions({
  selectedFormat,
  getUnavailableReason,
  onSelect,
}: ExportFormatOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={t('summary.export.format')} gap="sm">
      {FORMAT_OPTIONS.map(({ format, icon }) => {
        const isSelected = format === selectedFormat;
        const unavailableReason = getUnavailableReason(format);
        const title = t(`summary.export.formats.${format}.title`);
        return (
          <Touchable
            key={format}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            onPress={() => onSelect(format)}>
            <Card gap="md" style={[styles.option, isSelected && styles.selected]}>
              <IconTile icon={icon} tone={isSelected ? 'primary' : 'neutral'} />
              <Column isFlexible>
                <AppText variant="rowTitle">{title}</AppText>
                <AppText variant="caption" color={unavailableReason ? 'warning' : 'textSecondary'}>
                  {unavailableReason ?? t(`summary.export.formats.${format}.description`)}
                </AppText>
              </Column>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'inputBorder'}
              />
            </Card>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
