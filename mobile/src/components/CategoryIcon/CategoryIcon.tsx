import { CATEGORIES, type CategoryId } from '@ovoo/core';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Tent from 'lucide-react-native/icons/tent';
import Toilet from 'lucide-react-native/icons/toilet';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme';
import { IconTile } from '../IconTile';

const ICONS_BY_NAME = {
  mountain: Mountain,
  utensils: Utensils,
  tent: Tent,
  toilet: Toilet,
  users: Users,
  'triangle-alert': TriangleAlert,
  'map-pin': MapPin,
};

interface CategoryIconProps {
  categoryId: CategoryId;
  size?: number;
}

export function getCategoryIcon(categoryId: CategoryId): LucideIcon {
  return ICONS_BY_NAME[CATEGORIES[categoryId].icon];
}

export function CategoryIcon({ categoryId, size }: CategoryIconProps): ReactElement {
  const { categoryColors } = useTheme();
  return (
    <IconTile icon={getCategoryIcon(categoryId)} size={size} palette={categoryColors[categoryId]} />
  );
}
