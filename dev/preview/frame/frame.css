@property --displayed-height {
  syntax: '<length>';
  inherits: false;
  initial-value: 0px;
}

.phone {
  --bezel-width: 10px;
  --frame-height: calc(var(--screen-height) + 2 * var(--bezel-width));
  position: relative;
  flex: none;
  box-sizing: content-box;
  width: var(--screen-width);
  height: var(--screen-height);
  overflow: clip;
  border: var(--bezel-width) solid #101513;
  border-radius: calc(var(--top-inset) * 0.6 + 22px);
  outline: 2px solid #59635e;
  background: var(--background);
  color: var(--text-primary);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }

  /* Shrinks to fit a short window. tan(atan2()) is the ratio of two lengths. */
  @media (width >= 480px) and (height < 984px) {
    --displayed-height: clamp(560px, 100dvh - 32px, var(--frame-height));
    margin-bottom: calc(var(--displayed-height) - var(--frame-height));
    transform-origin: top;
    transform: scale(tan(atan2(var(--displayed-height), var(--frame-height))));
  }

  @media (width >= 880px) {
    position: sticky;
    top: 16px;
  }

  /* In a phone-sized window the app fills the viewport and the panel follows below it. */
  @media (width < 480px) {
    --bezel-width: 0px;
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    outline: 0;
  }
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--top-inset);
  padding: 0 26px;
  font-family: Pretendard-SemiBold;

  [role='img'] {
    display: block;
    width: 15px;
    height: 15px;
    background: currentColor;
    mask-size: contain;
  }

  summary {
    display: flex;
    align-items: center;
    gap: 3px;
    padding: 2px 6px;
    cursor: pointer;
  }

  .notifications {
    position: absolute;
    inset: 100% 12px auto;
    filter: drop-shadow(0 8px 16px rgb(0 0 0 / 30%));
  }
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-left: auto;
}

.location-indicator {
  padding: 2px 9px;
  border-radius: 99px;
  background: var(--primary);
  color: var(--on-primary);
}

.home-indicator {
  position: absolute;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 99px;
  background: currentColor;
  pointer-events: none;
}

.system-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  padding: calc(var(--top-inset) + 24px) 16px 48px;
  overflow-y: auto;
  background: linear-gradient(var(--background), var(--primary-container));

  > button {
    min-height: 48px;
    margin-top: auto;
  }
}

.lock-screen-clock {
  margin-bottom: 24px;
  font-size: 17px;
  text-align: center;

  time {
    display: block;
    font: 76px/1.1 Pretendard-Bold;
  }
}

.notifications {
  padding: 0;
  font-family: Pretendard-Regular;
  list-style: none;
  overflow-wrap: anywhere;

  button {
    margin-top: 8px;
  }
}
