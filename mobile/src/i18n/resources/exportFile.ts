export const ko = {
  pinsFileSuffix: '핀',
  daysFileSuffix: '일별 거리',
  total: '합계',
  columns: {
    date: '날짜',
    createdAt: '작성 시각',
    category: '분류',
    memo: '메모',
    latitude: '위도',
    longitude: '경도',
    distance: '거리 (km)',
    gapDistance: '기록되지 않은 거리 (km)',
    startTime: '시작 시각',
    endTime: '종료 시각',
    movingTime: '이동 시간 (분)',
    pinCount: '핀 수',
  },
};

export const mn: typeof ko = {
  pinsFileSuffix: 'тэмдэглэгээ',
  daysFileSuffix: 'өдрийн зам',
  total: 'Нийт',
  columns: {
    date: 'Огноо',
    createdAt: 'Үүсгэсэн цаг',
    category: 'Ангилал',
    memo: 'Тэмдэглэл',
    latitude: 'Өргөрөг',
    longitude: 'Уртраг',
    distance: 'Зам (km)',
    gapDistance: 'Бичигдээгүй зам (km)',
    startTime: 'Эхэлсэн цаг',
    endTime: 'Дууссан цаг',
    movingTime: 'Явсан хугацаа (мин)',
    pinCount: 'Тэмдэглэгээний тоо',
  },
};
