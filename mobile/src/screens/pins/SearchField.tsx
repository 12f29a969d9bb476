import Search from 'lucide-react-native/icons/search';
import Close from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../theme';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={t('pins.list.search')}
        placeholder={t('pins.list.search')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color="textSecondary" size={20} />
      </View>
      {value !== '' && (
        <IconButton
          icon={Close}
          iconSize={20}
          variant="plain"
          label={t('pins.list.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { justifyContent: 'center', marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: MIN_TOUCH_SIZE - SPACING.xs,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.rowTitle.fontSize,
    outlineColor: colors.primary,
  },
  icon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
