@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/Pretendard-Regular.woff2') format('woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 600 700;
  font-display: swap;
  src: url('../fonts/Pretendard-SemiBold.woff2') format('woff2');
}

/* The values are those of the app's theme. */
:root {
  color-scheme: light dark;
  --background: #eef2f0;
  --surface: #ffffff;
  --surface-variant: #f3f6f4;
  --text-primary: #18211d;
  --text-secondary: #59635e;
  --divider: #e7ecea;
  --input-border: #7f8883;
  --primary: #0a6f4d;
  --on-primary: #ffffff;
  --primary-container: #e6f4ed;
  --error: #b3261e;
  --error-container: #fdecea;
  --warning: #7a4f00;
  --warning-container: #fff3d6;
  --route-line: #0c9466;
  --card-shadow: 0 1px 2px rgb(24 33 29 / 4%), 0 8px 24px rgb(24 33 29 / 5%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #14171a;
    --surface: #1b2023;
    --surface-variant: #232a2d;
    --text-primary: #eef1f0;
    --text-secondary: #a8b0ad;
    --divider: #2c3338;
    --input-border: #828a86;
    --primary: #44c391;
    --on-primary: #0b1f17;
    --primary-container: #163528;
    --error: #ffb4ab;
    --error-container: #4a1f1c;
    --warning: #f2c46b;
    --warning-container: #3d2f10;
    --route-line: #44c391;
    --card-shadow: none;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}
[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text-primary);
  font:
    400 0.9375rem/1.5 Pretendard,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  word-break: keep-all;
}
h1 {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.25;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
a {
  color: var(--primary);
  font-weight: 600;
  text-underline-offset: 3px;
}
time {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.secondary-text {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  align-content: start;
}
.stack.compact {
  gap: 4px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.row.justified {
  justify-content: space-between;
  gap: 12px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.brand {
  display: flex;
  gap: 8px;
  align-items: center;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.brand::before {
  content: '';
  width: 36px;
  height: 36px;
  background: var(--primary);
  -webkit-mask: url('../mark.svg') center / contain;
  mask: url('../mark.svg') center / contain;
}

.hosted-page {
  max-width: 28rem;
  margin-inline: auto;
  padding: clamp(16px, 12vh - 64px, 96px) 16px 32px;
}
.hosted-page footer {
  text-align: center;
}
