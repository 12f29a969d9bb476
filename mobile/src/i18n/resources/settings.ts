export const ko = {
  version: 'Ovoo 버전 {{version}}',
  roles: { guide: '가이드', staff: '직원' },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    pending:
      '동기화 대기 중인 기록이 {{count}}건 있습니다. 이 휴대폰에 보관되며, 같은 계정으로 다시 로그인하면 전송됩니다.',
    nonePending: '동기화 대기 중인 기록은 없습니다.',
    recording: '진행 중인 경로 기록은 일시정지됩니다.',
    needsConnection: '다시 로그인하려면 인터넷 연결이 필요합니다.',
  },
  sync: {
    title: '동기화',
    syncNow: '지금 동기화',
    pendingCount: '대기 중',
    failedCount: '실패',
    lastSync: '마지막 동기화',
    never: '아직 없음',
    upToDate: '모든 기록이 서버에 저장되었습니다.',
    waiting: '대기 중인 기록은 자동으로 전송됩니다.',
    running: '동기화 중',
    offline: '기록은 이 휴대폰에 저장되며, 인터넷에 연결되면 자동으로 전송됩니다.',
    showMoreFailures: '{{count}}건 더 보기',
    stages: {
      projects: '프로젝트 보내는 중',
      points: '경로 보내는 중',
      pins: '핀 보내는 중',
      deletionRequests: '삭제 요청 보내는 중',
      pull: '프로젝트와 핀 받는 중',
      photos: '사진 보내는 중',
      documents: '확정서 보내는 중',
      routeDownload: '경로 받는 중',
      documentDownload: '확정서 받는 중',
      photoDownload: '사진 받는 중',
    },
    entities: {
      project: '프로젝트',
      points: '경로',
      pin: '핀',
      deletionRequest: '데이터 삭제 요청',
      photo: '사진',
      document: '확정서',
    },
  },
  privacy: {
    title: '사무실에서 볼 수 있는 정보',
    visible:
      '프로젝트 이름, 일정과 상태, 날짜별 이동 거리, 분류별 핀 개수, 확정서, 마지막 동기화 시각을 볼 수 있습니다.',
    hidden:
      '경로 좌표, 핀의 위치와 메모, 사진은 서버에 보관되지만 사무실 화면에는 나오지 않습니다.',
    location: '위치는 프로젝트가 ‘기록 중’일 때만 수집합니다.',
  },
  deletion: {
    title: '데이터 삭제',
    description: '사무실에서 요청을 처리하면 서버와 휴대폰에서 기록이 영구히 지워집니다.',
    action: '데이터 삭제 요청',
    confirmTitle: '데이터 삭제를 요청할까요?',
    confirmMessage:
      '아래 프로젝트 {{count}}개의 경로, 핀, 사진, 확정서와 이미 삭제한 기록이 모두 영구히 지워집니다. 요청은 취소할 수 없습니다.',
    confirmMessageWithoutProjects:
      '현재 프로젝트는 없습니다. 이미 삭제한 기록이 서버에서 영구히 지워집니다. 요청은 취소할 수 없습니다.',
    confirm: '요청 보내기',
    requested: '삭제 요청을 등록했습니다',
    projectCount: '프로젝트 {{count}}개',
    status: { queued: '전송 대기', sent: '요청됨', done: '삭제 완료' },
  },
};

export const mn: typeof ko = {
  version: 'Ovoo хувилбар {{version}}',
  roles: { guide: 'Хөтөч', staff: 'Ажилтан' },
  signOut: {
    action: 'Системээс гарах',
    title: 'Системээс гарах уу?',
    pending:
      'Синк хүлээж буй {{count}} бичлэг байна. Эдгээр нь энэ утсанд үлдэж, та дахин нэвтрэхэд илгээгдэнэ.',
    nonePending: 'Синк хүлээж буй бичлэг алга.',
    recording: 'Маршрутын бичлэг түр зогсоно.',
    needsConnection: 'Дахин нэвтрэхэд интернэт холболт шаардлагатай.',
  },
  sync: {
    title: 'Синк',
    syncNow: 'Одоо синк хийх',
    pendingCount: 'Хүлээгдэж буй',
    failedCount: 'Амжилтгүй',
    lastSync: 'Сүүлийн синк',
    never: 'Хийгээгүй',
    upToDate: 'Бүх бичлэг серверт хадгалагдсан.',
    waiting: 'Хүлээгдэж буй бичлэг автоматаар илгээгдэнэ.',
    running: 'Синк хийж байна',
    offline: 'Бичлэг энэ утсанд хадгалагдаж, интернэтэд холбогдмогц автоматаар илгээгдэнэ.',
    showMoreFailures: 'Өөр {{count}} бичлэг харах',
    stages: {
      projects: 'Төсөл илгээж байна',
      points: 'Маршрут илгээж байна',
      pins: 'Тэмдэглэгээ илгээж байна',
      deletionRequests: 'Устгуулах хүсэлт илгээж байна',
      pull: 'Төсөл, тэмдэглэгээ татаж байна',
      photos: 'Зураг илгээж байна',
      documents: 'Баримт илгээж байна',
      routeDownload: 'Маршрут татаж байна',
      documentDownload: 'Баримт татаж байна',
      photoDownload: 'Зураг татаж байна',
    },
    entities: {
      project: 'Төсөл',
      points: 'Маршрут',
      pin: 'Тэмдэглэгээ',
      deletionRequest: 'Мэдээлэл устгуулах хүсэлт',
      photo: 'Зураг',
      document: 'Баталгаажуулах хуудас',
    },
  },
  privacy: {
    title: 'Оффист харагдах мэдээлэл',
    visible:
      'Төслийн нэр, огноо, төлөв, өдөр бүрийн явсан зай, ангилал тус бүрийн тэмдэглэгээний тоо, баталгаажуулах хуудас, сүүлийн синкийн цаг харагдана.',
    hidden:
      'Маршрутын координат, тэмдэглэгээний байршил, тэмдэглэл, зураг серверт хадгалагдах боловч оффисын дэлгэцэд гарахгүй.',
    location: 'Байршлыг зөвхөн төсөл «Бичиж байна» төлөвтэй үед цуглуулна.',
  },
  deletion: {
    title: 'Мэдээлэл устгах',
    description: 'Оффис хүсэлтийг гүйцэтгэхэд бичлэг сервер болон утаснаас бүрмөсөн устна.',
    action: 'Мэдээлэл устгуулах хүсэлт',
    confirmTitle: 'Мэдээллээ устгуулах уу?',
    confirmMessage:
      'Доорх {{count}} төслийн маршрут, тэмдэглэгээ, зураг, баримт болон өмнө устгасан бичлэгүүд бүрмөсөн устна. Хүсэлтийг буцаах боломжгүй.',
    confirmMessageWithoutProjects:
      'Одоогоор төсөл алга. Өмнө устгасан бичлэгүүд серверээс бүрмөсөн устна. Хүсэлтийг буцаах боломжгүй.',
    confirm: 'Хүсэлт илгээх',
    requested: 'Устгуулах хүсэлтийг бүртгэлээ',
    projectCount: '{{count}} төсөл',
    status: { queued: 'Илгээгээгүй', sent: 'Илгээсэн', done: 'Устгасан' },
  },
};
