@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* react-native-web ignores `lineBreakStrategyIOS`, which keeps Korean words whole. */
  word-break: keep-all;
}

/* A phone selects no label on a drag, and its scroll indicators take no layout width. */
#root {
  display: flex;
  flex-direction: column;
  user-select: none;
}

* {
  scrollbar-width: none;
}

.system-dialog {
  width: 260px;
  padding: 24px;
  border: 0;
  border-radius: 24px;
  font: 15px/1.4 Pretendard-Regular;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  h2 {
    margin: 0 0 16px;
    font: 18px Pretendard-SemiBold;
  }

  input {
    box-sizing: border-box;
    width: 100%;
    padding: 12px;
    border: 1px solid #7f8883;
    border-radius: 12px;
    font: inherit;
  }

  footer {
    display: flex;
    justify-content: end;
    margin: 16px -12px -12px;
  }

  button {
    padding: 14px 12px;
    border: 0;
    background: none;
    color: light-dark(#0a6f4d, #44c391);
    font: 15px Pretendard-SemiBold;
    cursor: pointer;
  }
}
