import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { TabBarBackdrop } from './TabBarBackdrop';

interface TabBarProps extends BottomTabBarProps {
  /** By route name. Each label is the `title` option of its screen. */
  icons: Record<string, LucideIcon>;
  /** Shown above the tabs and included in the height that screens keep clear. */
  accessory?: ReactNode;
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  accessory,
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(routeKey: string, routeName: string): void {
    const event = navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName, undefined, { merge: true });
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.md) },
      ]}>
      <TabBarBackdrop />
      {accessory}
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          const label = descriptors[key]?.options.title;
          const icon = icons[name];
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(key, name)}
              style={[styles.tab, isSelected && styles.selected]}>
              {icon && <Icon icon={icon} color={color} />}
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.sm,
  },
  bar: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.primaryContainer },
}));
