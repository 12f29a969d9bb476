const ko = {
  errors: {
    invalidCredentials: '이메일 또는 비밀번호가 올바르지 않습니다.',
    accountDisabled: '사용이 중지된 계정입니다 — 사무실에 문의하세요',
    rateLimited: '시도 횟수가 너무 많습니다. {{minutes}}분 후에 다시 시도하세요.',
    invalidAuthorizationRequest:
      '로그인 주소가 올바르지 않습니다. 이 창을 닫고 앱에서 다시 로그인하세요.',
    invalidPasswordLink: '이미 사용했거나 만료된 링크입니다. 사무실에 새 링크를 요청하세요.',
    invalidCsrfToken:
      '페이지가 만료되어 아무것도 바뀌지 않았습니다. 페이지를 새로 열고 다시 시도하세요.',
    invalidRequest: '입력한 내용이나 주소가 올바르지 않습니다. 이전 페이지로 돌아가 확인하세요.',
    insecureConnection:
      'HTTPS로만 접속할 수 있습니다. 프록시를 쓴다면 서버의 TRUST_PROXY 설정과 X-Forwarded-Proto 헤더를 확인하세요.',
    forbidden: '이 페이지를 볼 권한이 없습니다.',
    notFound: '페이지를 찾을 수 없습니다. 이미 삭제되었을 수 있습니다.',
    accountStateChanged: '그사이 계정 상태가 바뀌었습니다. 계정을 다시 열어 확인하세요.',
    requestTooLarge: '입력한 내용이 너무 깁니다. 줄여서 다시 시도하세요.',
    unavailable: '지금은 서버를 사용할 수 없습니다. 잠시 후 다시 시도하세요.',
    internal: '서버에 오류가 발생했습니다. 잠시 후 다시 시도하세요.',
  },
  fieldErrors: {
    email: '이메일 주소를 확인하세요. 예: name@example.com',
    emailTaken: '이미 등록된 이메일입니다. 로그인하거나 사무실에 문의하세요.',
    displayName: '이름을 1~{{maxDisplayNameLength}}자로 입력하세요.',
    password: '비밀번호를 {{minPasswordLength}}~{{maxPasswordLength}}자로 입력하세요.',
    passwordConfirmation: '두 비밀번호가 서로 다릅니다.',
    ownerId: '사용 중인 계정 가운데 담당자를 선택하세요.',
    name: '프로젝트 이름을 1~{{maxProjectNameLength}}자로 입력하세요.',
    startDate: '시작일을 선택하세요.',
    endDate: '시작일과 같거나 그 이후의 날짜를 선택하세요.',
    title: '제목을 1~{{maxTitleLength}}자로 입력하세요.',
    fileMissing: '파일을 선택하세요.',
    fileEmpty: '빈 파일입니다. 다른 파일을 선택하세요.',
    fileTooLarge: '파일이 {{maxFileMegabytes}}MB를 넘습니다.',
    fileUnsupported: '파일 내용이 PDF, JPG, PNG가 아니거나 손상되었습니다.',
    filePasswordProtected:
      '암호가 걸린 PDF는 앱에서 열리지 않습니다. 암호 없이 저장한 파일을 선택하세요.',
    confirmed: '삭제하려면 확인란을 선택하세요.',
  },
};

const mn: typeof ko = {
  errors: {
    invalidCredentials: 'И-мэйл эсвэл нууц үг буруу байна.',
    accountDisabled: 'Бүртгэл идэвхгүй болсон байна — оффистой холбогдоно уу',
    rateLimited: 'Хэт олон удаа оролдлоо. {{minutes}} минутын дараа дахин оролдоно уу.',
    invalidAuthorizationRequest:
      'Нэвтрэх холбоос буруу байна. Энэ цонхыг хаагаад аппаас дахин нэвтэрнэ үү.',
    invalidPasswordLink:
      'Энэ холбоосыг ашигласан эсвэл хугацаа нь дууссан байна. Оффисоос шинэ холбоос авна уу.',
    invalidCsrfToken:
      'Хуудасны хугацаа дууссан тул юу ч өөрчлөгдсөнгүй. Хуудсыг шинээр нээгээд дахин оролдоно уу.',
    invalidRequest: 'Оруулсан мэдээлэл эсвэл хаяг буруу байна. Өмнөх хуудас руу буцаж шалгана уу.',
    insecureConnection:
      'Зөвхөн HTTPS-ээр холбогдоно. Прокси ашигладаг бол серверийн TRUST_PROXY тохиргоо болон X-Forwarded-Proto толгойг шалгана уу.',
    forbidden: 'Танд энэ хуудсыг үзэх эрх байхгүй.',
    notFound: 'Хуудас олдсонгүй. Устгагдсан байж магадгүй.',
    accountStateChanged:
      'Энэ хооронд бүртгэлийн төлөв өөрчлөгдсөн байна. Бүртгэлийг дахин нээж шалгана уу.',
    requestTooLarge: 'Оруулсан мэдээлэл хэт урт байна. Богиносгоод дахин оролдоно уу.',
    unavailable: 'Сервер түр ажиллахгүй байна. Хэсэг хугацааны дараа дахин оролдоно уу.',
    internal: 'Серверт алдаа гарлаа. Хэсэг хугацааны дараа дахин оролдоно уу.',
  },
  fieldErrors: {
    email: 'И-мэйл хаягаа шалгана уу. Жишээ: name@example.com',
    emailTaken: 'Энэ и-мэйл бүртгэлтэй байна. Нэвтрэх эсвэл оффистой холбогдоно уу.',
    displayName: 'Нэрээ 1–{{maxDisplayNameLength}} тэмдэгтээр бичнэ үү.',
    password: 'Нууц үг {{minPasswordLength}}–{{maxPasswordLength}} тэмдэгттэй байх ёстой.',
    passwordConfirmation: 'Хоёр нууц үг таарахгүй байна.',
    ownerId: 'Идэвхтэй бүртгэлүүдээс хариуцагчийг сонгоно уу.',
    name: 'Төслийн нэрийг 1–{{maxProjectNameLength}} тэмдэгтээр бичнэ үү.',
    startDate: 'Эхлэх өдрийг сонгоно уу.',
    endDate: 'Эхлэх өдөр эсвэл түүнээс хойших өдрийг сонгоно уу.',
    title: 'Гарчгийг 1–{{maxTitleLength}} тэмдэгтээр бичнэ үү.',
    fileMissing: 'Файл сонгоно уу.',
    fileEmpty: 'Файл хоосон байна. Өөр файл сонгоно уу.',
    fileTooLarge: 'Файл {{maxFileMegabytes}} МБ-аас том байна.',
    fileUnsupported: 'Файл PDF, JPG, PNG биш эсвэл гэмтсэн байна.',
    filePasswordProtected:
      'Нууц үгтэй PDF аппад нээгдэхгүй. Нууц үггүйгээр хадгалсан файл сонгоно уу.',
    confirmed: 'Устгахын тулд нүдийг чагтална уу.',
  },
};

export type ErrorMessageKey = keyof typeof ko.errors;
export type FieldErrorKey = keyof typeof ko.fieldErrors;

export const errorTranslations = { ko, mn };
