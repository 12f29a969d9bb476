import type { CategoryId } from '@ovoo/core';
import type { SceneName } from './drawPhoto';

type TourPin = [routeFraction: number, categoryId: CategoryId, memo: string, photos?: SceneName[]];

/** The pins of each day, for the first days of `GOBI_DESTINATIONS`. The memos are model-written. */
export const TOUR_PINS: readonly (readonly TourPin[])[] = [
  [
    [0, 'meeting_point', 'Сүхбаатарын талбай. 08:00 цагт 6 жуулчинтай уулзав.'],
    [0.5, 'meal', 'Замын гуанз. Цуйван, хуушуур. Урьдчилж захиалбал хүлээхгүй.'],
    [1, 'lodging', 'Бага газрын чулуу, гэр бааз. Халуун ус 22:00 хүртэл.', ['camp', 'night']],
  ],
  [
    [0.25, 'restroom', 'Шатахуун түгээх станцын ард. Дараагийнх нь 140 км-т.'],
    [0.68, 'hazard', 'Борооны дараа шавартай сайр. Зүүн талаар нь тойрно.'],
    [1, 'sight', 'Цагаан суварга (차강 소브라가). Нар жаргахаас өмнө очно.', ['cliffs']],
  ],
  [
    [0.75, 'other', 'Ус, хүнс, шатахуунаа нөөцлөв. Утасны сүлжээтэй.'],
    [1, 'sight', 'Ёлын ам (욜링암). Явган 2 цаг, дулаан хувцас хэрэгтэй.', ['gorge']],
  ],
  [
    [0.5, 'meal', 'Өдрийн хоол, хээр. Нэг жуулчин цагаан хоолтон.'],
    [0.8, 'hazard', 'Зөөлөн элс. Дугуйн хийг бага зэрэг гаргана.'],
    [1, 'sight', 'Хонгорын элс (홍고린 엘스). Тэмээ 17:00 цагт.', ['dunes', 'night']],
  ],
  [
    [0.92, 'sight', 'Баянзаг (바양작). Үлэг гүрвэлийн өндөг олдсон газар.', ['cliffs']],
    [1, 'lodging', 'Малчин айлын гэр. Цахилгаангүй, утсаа машинд цэнэглэнэ.', ['camp']],
  ],
];
