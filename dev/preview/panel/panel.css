@import '../fonts.css';

:root {
  --background: light-dark(#eef2f0, #14171a);
  --surface: light-dark(#ffffff, #1b2023);
  --surface-variant: light-dark(#f3f6f4, #232a2d);
  --text-primary: light-dark(#18211d, #eef1f0);
  --text-secondary: light-dark(#59635e, #a8b0ad);
  --input-border: light-dark(#7f8883, #828a86);
  --primary: light-dark(#0a6f4d, #44c391);
  --on-primary: light-dark(#ffffff, #0b1f17);
  --primary-container: light-dark(#e6f4ed, #163528);
  --error: light-dark(#b3261e, #ffb4ab);
  background: light-dark(#e3e9e5, #0d1012);
  color: var(--text-primary);
  font: 14px/1.4 Pretendard-Regular;
}

* {
  box-sizing: border-box;
  margin: 0;
}

#root {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 16px 40px;

  @media (width >= 480px) {
    padding: 16px;
  }
}

h1 {
  font: 22px Pretendard-Bold;
}

h2,
strong {
  font: 15px/1.8 Pretendard-SemiBold;
}

a {
  color: var(--primary);
}

time {
  font-variant-numeric: tabular-nums;
}

button {
  min-height: 34px;
  padding: 0 14px;
  border: 0;
  border-radius: 99px;
  background: var(--primary-container);
  color: var(--primary);
  font: 14px Pretendard-SemiBold;
  cursor: pointer;

  &.primary {
    background: var(--primary);
    color: var(--on-primary);
  }

  &:active {
    opacity: 0.7;
  }
}

select {
  width: 156px;
  height: 30px;
  padding: 0 6px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

[role='switch'] {
  flex: none;
  width: 40px;
  height: 24px;
  border-radius: 99px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px no-repeat
    var(--input-border);
  cursor: pointer;
  transition: background 120ms;

  &:checked {
    background-color: var(--primary);
    background-position: right;
  }
}

[role='alert'] {
  color: var(--error);
  overflow-wrap: anywhere;
}

progress {
  display: block;
  width: 100%;
  margin-top: 8px;
  accent-color: var(--primary);
}

.panel {
  display: grid;
  flex: 1 1 330px;
  grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
  column-gap: 12px;
  max-width: 720px;

  > header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 8px;
    margin: 0 12px 12px;
  }

  nav {
    margin-left: auto;
  }
}

.card {
  margin-bottom: 12px;
  padding: 12px 18px 16px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 2px 12px rgb(0 0 0 / 5%);
}

.notice {
  margin-top: 20vh;
  padding: 32px;
  line-height: 2;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 36px;
}

.actions {
  display: flex;
  gap: 8px;
  margin-top: 8px;

  button {
    flex: auto;
  }
}

.hint,
dt {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 13px;
}

.logins {
  dt::first-letter {
    text-transform: uppercase;
  }

  dd {
    display: flex;
    gap: 6px;
  }

  button {
    flex: 1;
    min-height: 26px;
    padding: 0 8px;
    border-radius: 8px;
    background: var(--surface-variant);
    color: inherit;
    font: inherit;
    text-align: left;
    user-select: all;
  }
}
