import type { Locale } from './schemas/user';

export const CATEGORY_IDS = [
  'sight',
  'meal',
  'lodging',
  'restroom',
  'meeting_point',
  'hazard',
  'other',
] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

export interface Category {
  id: CategoryId;
  labelKo: string;
  labelMn: string;
  /** A lucide icon name. */
  icon: string;
}

export const CATEGORIES = {
  sight: { id: 'sight', labelKo: '관광지', labelMn: 'Үзэх газар', icon: 'mountain' },
  meal: { id: 'meal', labelKo: '식사', labelMn: 'Хоол', icon: 'utensils' },
  lodging: { id: 'lodging', labelKo: '숙소', labelMn: 'Байр', icon: 'tent' },
  restroom: { id: 'restroom', labelKo: '화장실', labelMn: 'Ариун цэврийн өрөө', icon: 'toilet' },
  meeting_point: {
    id: 'meeting_point',
    labelKo: '집합 장소',
    labelMn: 'Уулзах цэг',
    icon: 'users',
  },
  hazard: { id: 'hazard', labelKo: '위험', labelMn: 'Аюултай газар', icon: 'triangle-alert' },
  other: { id: 'other', labelKo: '기타', labelMn: 'Бусад', icon: 'map-pin' },
} as const satisfies Record<CategoryId, Category>;

export function getCategoryLabel(categoryId: CategoryId, locale: Locale): string {
  return CATEGORIES[categoryId][locale === 'ko' ? 'labelKo' : 'labelMn'];
}
