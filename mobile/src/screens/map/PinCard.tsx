import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Close from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useGetPinQuery } from '../../store/pinApi';
import { createThemedStyles, RADII } from '../../theme';
import { PinSummary } from '../pins/PinSummary';
import type { PinSelection } from './usePinSelection';

interface PinCardProps extends PinSelection {
  pinId: string;
}

export function PinCard({
  pinId,
  pinNumber,
  pinCount,
  selectPins,
  showNextPin,
}: PinCardProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: pin } = useGetPinQuery(pinId);
  if (!pin) return null;
  return (
    <View style={styles.card}>
      <PinSummary pin={pin} variant="card" />
      <View style={styles.actions}>
        <IconButton
          icon={Close}
          iconSize={20}
          variant="plain"
          label={t('map.closePinCard')}
          onPress={() => selectPins([])}
        />
        {pinCount > 1 && (
          <Touchable
            aria-label={t('map.nextOverlappingPin', { pinNumber, pinCount })}
            onPress={showNextPin}
            style={styles.next}>
            <AppText
              variant="captionStrong"
              color="primary"
              isNumeric>{`${pinNumber}/${pinCount}`}</AppText>
            <Icon icon={ChevronRight} color="primary" size={18} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  actions: { alignItems: 'flex-end', justifyContent: 'space-between' },
  next: { flexDirection: 'row', alignItems: 'center' },
}));
