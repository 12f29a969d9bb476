@font-face {
  font-family: Pretendard-Regular;
  src: url('../../mobile/assets/fonts/Pretendard-Regular.otf');
}

@font-face {
  font-family: Pretendard-SemiBold;
  font-weight: 600;
  src: url('../../mobile/assets/fonts/Pretendard-SemiBold.otf');
}

@font-face {
  font-family: Pretendard-Bold;
  font-weight: 700;
  src: url('../../mobile/assets/fonts/Pretendard-Bold.otf');
}
