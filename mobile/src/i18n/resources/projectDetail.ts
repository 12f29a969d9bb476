export const ko = {
  tabs: { route: '경로', pins: '핀', documents: '확정서' },
  menu: {
    title: '프로젝트 메뉴',
    summary: '투어 요약',
    edit: '프로젝트 수정',
    export: '내보내기',
    delete: '프로젝트 삭제',
  },
  deletion: {
    title: '프로젝트를 삭제할까요?',
    message:
      '“{{name}}”의 경로, 핀, 사진, 확정서가 이 휴대폰과 서버에서 모두 삭제됩니다. 되돌릴 수 없습니다.',
    done: '프로젝트를 삭제했습니다',
  },
  figures: {
    length: '거리',
    duration: '시간',
    pinCount: '핀',
  },
  controls: { start: '기록 시작', pause: '일시정지', resume: '이어서 기록', stop: '기록 종료' },
  viewSummary: '요약 보기',
  stopDialog: {
    title: '기록을 종료할까요?',
    message: '종료한 프로젝트는 다시 기록할 수 없습니다.',
    pauseAdvice: '투어가 계속된다면 일시정지를 선택하세요.',
  },
  pauseOtherDialog: {
    title: '다른 프로젝트를 기록하고 있습니다',
    message:
      '한 번에 하나의 프로젝트만 기록할 수 있습니다. “{{name}}” 기록을 일시정지하고 이 프로젝트를 기록할까요?',
    confirm: '일시정지하고 시작',
  },
  emptyRoute: {
    notStarted: '기록을 시작하면 경로가 그려집니다',
    noPoints: '기록된 경로가 없습니다',
  },
  locationProblem: {
    title: '위치 꺼짐 — 경로를 기록할 수 없습니다',
    services_disabled: '휴대폰의 위치 서비스를 켜세요.',
    foreground_denied: '앱의 위치 권한을 허용하세요.',
    background_denied: '위치 권한을 ‘항상 허용’으로 바꾸세요.',
    approximate_only: '위치 권한에서 ‘정확한 위치’를 켜세요.',
    openSettings: '설정 열기',
  },
  stall: {
    no_signal: 'GPS 신호가 없어 경로가 기록되지 않습니다',
    poor_accuracy: 'GPS 정확도가 낮아 경로가 기록되지 않습니다',
    storage_full: '저장 공간이 가득 차 경로가 저장되지 않습니다',
    lastFix: '마지막 기록 {{time}}.',
    signalAdvice: '휴대폰을 창가에 두고 절전 모드를 끄세요.',
    openBatterySettings: '배터리 설정',
  },
  gap: {
    title: '앱이 꺼져 기록이 끊겼습니다',
    message: '{{startTime}}부터 {{endTime}}까지는 기록되지 않아 점선으로 표시됩니다.',
  },
  storage: {
    low: '저장 공간이 얼마 남지 않았습니다',
    advice: '필요 없는 동영상이나 앱을 지워 공간을 확보하세요.',
  },
  otherDevice: {
    title: '다른 휴대폰에서 기록 중입니다',
    message: '이 휴대폰으로 기록하려면 ‘이어서 기록’을 누르세요.',
  },
  download: {
    progress: '경로 내려받는 중 {{percent}}%',
    incomplete: '경로를 {{percent}}% 내려받았습니다',
    advice: '인터넷에 연결되면 이어서 내려받습니다.',
  },
  routeError: '경로를 불러오지 못했습니다',
};

export const mn: typeof ko = {
  tabs: { route: 'Маршрут', pins: 'Тэмдэглэгээ', documents: 'Баримт' },
  menu: {
    title: 'Төслийн цэс',
    summary: 'Аяллын хураангуй',
    edit: 'Төсөл засах',
    export: 'Экспортлох',
    delete: 'Төсөл устгах',
  },
  deletion: {
    title: 'Төслийг устгах уу?',
    message:
      '«{{name}}» төслийн маршрут, тэмдэглэгээ, зураг, баталгаажуулах хуудас энэ утас болон серверээс устна. Буцаах боломжгүй.',
    done: 'Төслийг устгалаа',
  },
  figures: {
    length: 'Зай',
    duration: 'Хугацаа',
    pinCount: 'Тэмдэглэгээ',
  },
  controls: { start: 'Бичиж эхлэх', pause: 'Түр зогсоох', resume: 'Үргэлжлүүлэх', stop: 'Дуусгах' },
  viewSummary: 'Хураангуй харах',
  stopDialog: {
    title: 'Бичлэгийг дуусгах уу?',
    message: 'Дуусгасан төсөлд дахин бичих боломжгүй.',
    pauseAdvice: 'Аялал үргэлжлэх бол «Түр зогсоох»-ыг сонгоно уу.',
  },
  pauseOtherDialog: {
    title: 'Өөр төсөл бичиж байна',
    message: 'Нэг удаад зөвхөн нэг төсөл бичнэ. «{{name}}» төслийг түр зогсоож, үүнийг бичих үү?',
    confirm: 'Түр зогсоогоод эхлэх',
  },
  emptyRoute: {
    notStarted: 'Бичиж эхлэхэд маршрут энд зурагдана',
    noPoints: 'Бичигдсэн маршрут алга',
  },
  locationProblem: {
    title: 'Байршил унтраалттай — маршрут бичих боломжгүй',
    services_disabled: 'Утасны байршлын үйлчилгээг асаана уу.',
    foreground_denied: 'Аппад байршлын зөвшөөрөл олгоно уу.',
    background_denied: 'Байршлын зөвшөөрлийг «Үргэлж зөвшөөрөх» болгоно уу.',
    approximate_only: 'Байршлын зөвшөөрөлд «Нарийвчилсан байршил»-ыг асаана уу.',
    openSettings: 'Тохиргоо нээх',
  },
  stall: {
    no_signal: 'GPS дохиогүй тул маршрут бичигдэхгүй байна',
    poor_accuracy: 'GPS нарийвчлал муу тул маршрут бичигдэхгүй байна',
    storage_full: 'Санах ой дүүрсэн тул маршрут хадгалагдахгүй байна',
    lastFix: 'Сүүлд {{time}}-д бичсэн.',
    signalAdvice: 'Утсаа цонхны дэргэд тавьж, цэнэг хэмнэх горимыг унтраана уу.',
    openBatterySettings: 'Батарейн тохиргоо',
  },
  gap: {
    title: 'Апп хаагдаж бичлэг тасарсан',
    message: '{{startTime}} – {{endTime}} хооронд бичигдээгүй тул тасархай зураасаар харагдана.',
  },
  storage: {
    low: 'Санах ой дүүрэх дөхөж байна',
    advice: 'Хэрэггүй видео, апп устгаж зай гаргана уу.',
  },
  otherDevice: {
    title: 'Өөр утсан дээр бичиж байна',
    message: 'Энэ утсаар бичих бол «Үргэлжлүүлэх»-ийг дарна уу.',
  },
  download: {
    progress: 'Маршрут татаж байна {{percent}}%',
    incomplete: 'Маршрутын {{percent}}% татагдсан',
    advice: 'Интернэтэд холбогдоход үргэлжлүүлэн татна.',
  },
  routeError: 'Маршрутыг ачаалж чадсангүй',
};
