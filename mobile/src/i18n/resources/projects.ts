export const ko = {
  add: '새 프로젝트',
  create: '프로젝트 만들기',
  statusFilter: '상태 필터',
  pinCount: '핀 {{count}}개',
  empty: {
    title: '아직 프로젝트가 없습니다',
    message: '프로젝트를 만들어 경로와 핀을 기록하세요.\n인터넷이 없어도 됩니다.',
  },
  noMatch: { title: '이 상태의 프로젝트가 없습니다', showAll: '전체 보기' },
  deleted: {
    title: '삭제된 프로젝트입니다',
    message: '다른 휴대폰에서 삭제했거나, 사무실에서 삭제 요청을 처리했습니다.',
  },
  restore: {
    running: '서버에서 내 기록을 가져오는 중',
    incomplete: '서버의 기록을 아직 다 가져오지 못했습니다',
    incompleteHint: '연결되면 자동으로 이어서 가져옵니다.',
  },
  recordingBar: {
    today: '오늘 {{distance}}',
    stalled: '경로가 기록되지 않고 있습니다',
  },
  form: {
    editTitle: '프로젝트 수정',
    name: '프로젝트 이름',
    namePlaceholder: '예: 고비 8박 9일',
    nameRequired: '프로젝트 이름을 입력하세요',
    startDate: '시작일',
    endDate: '종료일',
    endBeforeStart: '종료일은 시작일보다 빠를 수 없습니다',
    dayCount: '{{count}}일 일정',
    datesLocked: '종료된 프로젝트는 이름과 메모만 수정할 수 있습니다.',
    note: '메모 (선택)',
    notePlaceholder: '인원, 차량, 기사 연락처 등',
  },
};

export const mn: typeof ko = {
  add: 'Шинэ төсөл',
  create: 'Төсөл үүсгэх',
  statusFilter: 'Төлөвөөр шүүх',
  pinCount: '{{count}} тэмдэглэгээ',
  empty: {
    title: 'Одоогоор төсөл алга',
    message: 'Аялал бүрд төсөл үүсгэж, маршрут, тэмдэглэгээгээ хадгалаарай. Интернэт шаардлагагүй.',
  },
  noMatch: { title: 'Ийм төлөвтэй төсөл алга', showAll: 'Бүгдийг харах' },
  deleted: {
    title: 'Энэ төсөл устгагдсан',
    message: 'Өөр утаснаас устгасан эсвэл оффис устгуулах хүсэлтийг гүйцэтгэсэн байна.',
  },
  restore: {
    running: 'Таны бичлэгийг серверээс татаж байна',
    incomplete: 'Сервер дэх бичлэгийг бүрэн татаж амжаагүй',
    incompleteHint: 'Холбогдмогц автоматаар үргэлжлүүлэн татна.',
  },
  recordingBar: {
    today: 'Өнөөдөр {{distance}}',
    stalled: 'Маршрут бичигдэхгүй байна',
  },
  form: {
    editTitle: 'Төсөл засах',
    name: 'Төслийн нэр',
    namePlaceholder: 'Жишээ нь: Говийн 9 өдрийн аялал',
    nameRequired: 'Төслийн нэрийг оруулна уу',
    startDate: 'Эхлэх өдөр',
    endDate: 'Дуусах өдөр',
    endBeforeStart: 'Дуусах өдөр эхлэх өдрөөс өмнө байж болохгүй',
    dayCount: '{{count}} өдрийн аялал',
    datesLocked: 'Дууссан төслийн зөвхөн нэр, тэмдэглэлийг засах боломжтой.',
    note: 'Тэмдэглэл (заавал биш)',
    notePlaceholder: 'Хүний тоо, машин, жолоочийн утас гэх мэт',
  },
};
