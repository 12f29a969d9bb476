export const ko = {
  title: '확정서',
  attach: '확정서 첨부',
  attached: '확정서를 첨부했습니다',
  empty: {
    title: '아직 확정서가 없습니다',
    guide: '사무실에서 확정서를 보내면\n인터넷에 연결될 때 자동으로 받습니다.',
    staff: 'PDF, JPG, PNG 파일을\n20 MB까지 첨부할 수 있습니다.',
  },
  availableOffline: '오프라인에서 볼 수 있음',
  downloading: '받는 중',
  download: '지금 받기',
  downloadHint: '한 번 받아 두면 신호가 없는 곳에서도 열 수 있습니다.',
  pageNumber: '{{pageNumber}} / {{pageCount}}쪽',
  saveAsPdf: 'PDF로 저장',
  saveAsImage: '이미지로 저장',
  remove: {
    action: '확정서 삭제',
    title: '확정서를 삭제할까요?',
    message: '“{{title}}” 파일이 이 휴대폰과 서버에서 삭제됩니다. 되돌릴 수 없습니다.',
  },
};

export const mn: typeof ko = {
  title: 'Баталгаажуулах хуудас',
  attach: 'Баримт хавсаргах',
  attached: 'Баримтыг хавсаргалаа',
  empty: {
    title: 'Баталгаажуулах хуудас алга',
    guide: 'Оффисоос илгээсэн хуудас интернэтэд холбогдоход автоматаар татагдана.',
    staff: '20 MB хүртэлх PDF, JPG, PNG файл хавсаргаж болно.',
  },
  availableOffline: 'Офлайн үзэх боломжтой',
  downloading: 'Татаж байна',
  download: 'Одоо татах',
  downloadHint: 'Нэг удаа татсаны дараа сүлжээгүй газар ч нээгдэнэ.',
  pageNumber: 'Хуудас {{pageNumber}} / {{pageCount}}',
  saveAsPdf: 'PDF болгож хадгалах',
  saveAsImage: 'Зураг болгож хадгалах',
  remove: {
    action: 'Баримт устгах',
    title: 'Баримтыг устгах уу?',
    message: '«{{title}}» файл энэ утас болон серверээс устна. Буцаах боломжгүй.',
  },
};
