const ko = {
  common: {
    tagline: '가이드와 직원을 위한 투어 기록',
    language: '언어',
    languageName: '한국어',
    errorTitle: '계속할 수 없습니다',
    backToConsole: '관리 콘솔로 돌아가기',
  },
  fields: {
    email: '이메일',
    password: '비밀번호',
    passwordHint: '{{minPasswordLength}}자 이상 입력하세요.',
    passwordConfirmation: '비밀번호 확인',
    showPassword: '입력 내용 표시',
    displayName: '이름',
    displayNameHint: '사무실에서 알아볼 수 있는 이름을 입력하세요.',
  },
  signIn: {
    title: '로그인',
    description: '회사에서 승인한 계정으로 로그인하세요.',
    submit: '로그인',
    forgotPassword: '비밀번호를 잊으셨나요? 사무실에 문의하세요',
    noAccount: '계정이 없으신가요?',
  },
  registration: {
    title: '계정 신청',
    description: '사무실에서 승인하면 앱을 사용할 수 있습니다.',
    submit: '신청하기',
    hasAccount: '이미 계정이 있으신가요?',
    completedTitle: '신청을 받았습니다',
    completedDescription: '사무실에 승인을 요청하세요. 승인되면 앱에서 로그인할 수 있습니다.',
  },
  passwordLink: {
    title: '새 비밀번호 설정',
    description: '비밀번호를 바꾸면 모든 기기에서 로그아웃됩니다. 휴대폰의 기록은 그대로 남습니다.',
    submit: '비밀번호 저장',
    completedTitle: '비밀번호를 바꿨습니다',
    completedDescription: 'Ovoo 앱을 열고 새 비밀번호로 로그인하세요.',
  },
};

const mn: typeof ko = {
  common: {
    tagline: 'Хөтөч, ажилтнуудад зориулсан аяллын бүртгэл',
    language: 'Хэл',
    languageName: 'Монгол',
    errorTitle: 'Үргэлжлүүлэх боломжгүй',
    backToConsole: 'Удирдлагын самбар руу буцах',
  },
  fields: {
    email: 'И-мэйл',
    password: 'Нууц үг',
    passwordHint: 'Дор хаяж {{minPasswordLength}} тэмдэгт оруулна уу.',
    passwordConfirmation: 'Нууц үгээ давтах',
    showPassword: 'Бичсэнээ харах',
    displayName: 'Нэр',
    displayNameHint: 'Оффис таныг таних нэрээ бичнэ үү.',
  },
  signIn: {
    title: 'Нэвтрэх',
    description: 'Компаниас баталсан бүртгэлээрээ нэвтэрнэ үү.',
    submit: 'Нэвтрэх',
    forgotPassword: 'Нууц үгээ мартсан уу? Оффистой холбогдоно уу',
    noAccount: 'Бүртгэлгүй юу?',
  },
  registration: {
    title: 'Бүртгүүлэх',
    description: 'Оффис баталсны дараа аппыг ашиглах боломжтой.',
    submit: 'Хүсэлт илгээх',
    hasAccount: 'Бүртгэлтэй юу?',
    completedTitle: 'Хүсэлтийг хүлээн авлаа',
    completedDescription:
      'Оффистой холбогдож бүртгэлээ батлуулна уу. Батлагдсаны дараа аппад нэвтэрч болно.',
  },
  passwordLink: {
    title: 'Шинэ нууц үг тохируулах',
    description: 'Нууц үгээ соливол бүх төхөөрөмжөөс гарна. Утсан дахь мэдээлэл хэвээр үлдэнэ.',
    submit: 'Нууц үг хадгалах',
    completedTitle: 'Нууц үг солигдлоо',
    completedDescription: 'Ovoo аппаа нээгээд шинэ нууц үгээрээ нэвтэрнэ үү.',
  },
};

export const hostedTranslations = { ko, mn };
