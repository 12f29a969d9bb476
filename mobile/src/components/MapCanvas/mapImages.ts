import type { CategoryId } from '@ovoo/core';
import { mapKeys } from 'es-toolkit';
import type { ImageSourcePropType } from 'react-native';
import digit0 from '../../../assets/map/digit_0.png';
import digit1 from '../../../assets/map/digit_1.png';
import digit2 from '../../../assets/map/digit_2.png';
import digit3 from '../../../assets/map/digit_3.png';
import digit4 from '../../../assets/map/digit_4.png';
import digit5 from '../../../assets/map/digit_5.png';
import digit6 from '../../../assets/map/digit_6.png';
import digit7 from '../../../assets/map/digit_7.png';
import digit8 from '../../../assets/map/digit_8.png';
import digit9 from '../../../assets/map/digit_9.png';
import hazard from '../../../assets/map/marker_hazard.png';
import lodging from '../../../assets/map/marker_lodging.png';
import meal from '../../../assets/map/marker_meal.png';
import meetingPoint from '../../../assets/map/marker_meeting_point.png';
import other from '../../../assets/map/marker_other.png';
import restroom from '../../../assets/map/marker_restroom.png';
import sight from '../../../assets/map/marker_sight.png';

export const DIGIT_IMAGE_PREFIX = 'digit_';
/** The prefix avoids the names of the base map's own icons, such as `lodging`. */
export const MARKER_IMAGE_PREFIX = 'marker_';

const DIGIT_IMAGES = [
  digit0,
  digit1,
  digit2,
  digit3,
  digit4,
  digit5,
  digit6,
  digit7,
  digit8,
  digit9,
];

export const MARKER_IMAGES: Record<CategoryId, ImageSourcePropType> = {
  sight,
  meal,
  lodging,
  restroom,
  meeting_point: meetingPoint,
  hazard,
  other,
};

export const MAP_IMAGES: Record<string, ImageSourcePropType> = {
  ...mapKeys(MARKER_IMAGES, (_, categoryId) => `${MARKER_IMAGE_PREFIX}${categoryId}`),
  ...Object.fromEntries(
    DIGIT_IMAGES.map((image, digit) => [`${DIGIT_IMAGE_PREFIX}${digit}`, image]),
  ),
};
