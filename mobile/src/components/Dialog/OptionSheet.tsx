import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import type { SelectOption } from '../ChipRow';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';
import { Overlay } from './Overlay';

interface SheetOption<Value> extends SelectOption<Value> {
  isDestructive?: boolean;
}

export interface OptionSheetOptions<Value> {
  title: string;
  /** Shown below the title. */
  message?: string;
  options: readonly SheetOption<Value>[];
  selectedValue?: Value;
}

interface OptionSheetProps<Value> extends OptionSheetOptions<Value> {
  onClose: (value: Value | undefined) => void;
}

export function OptionSheet<Value>({
  title,
  message,
  options,
  selectedValue,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dismissSheet = (): void => onClose(undefined);

  function renderOption({ item: option }: { item: SheetOption<Value> }): ReactElement {
    const isSelected = option.value === selectedValue;
    const color = option.isDestructive ? 'error' : 'textPrimary';
    return (
      <Touchable
        aria-label={option.label}
        {...(selectedValue !== undefined && { role: 'radio', 'aria-checked': isSelected })}
        onPress={() => onClose(option.value)}
        style={[styles.option, isSelected && styles.selected]}>
        {option.icon && <Icon icon={option.icon} color={color} />}
        <Column isFlexible>
          <AppText variant="rowTitle" color={color} numberOfLines={2}>
            {option.label}
          </AppText>
        </Column>
        {isSelected && <Icon icon={Check} color="primary" />}
      </Touchable>
    );
  }

  const header = (
    <Column gap="xs" style={styles.header}>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      {!!message && (
        <AppText color="textSecondary" numberOfLines={4} maxFontSizeMultiplier={1.3}>
          {message}
        </AppText>
      )}
    </Column>
  );

  return (
    <Overlay label={title} alignment="flex-end" onDismiss={dismissSheet}>
      <FlatList
        persistentScrollbar
        ListHeaderComponent={header}
        data={options}
        renderItem={renderOption}
        style={styles.list}
      />
      <Button variant="neutral" label={t('common.cancel')} onPress={dismissSheet} />
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  list: { flexGrow: 0 },
  option: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
