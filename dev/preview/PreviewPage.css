.preview-page {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 4vw, 64px);
  color-scheme: light dark;
  background: radial-gradient(
    circle at 35% 40%,
    light-dark(#e0e7ff, #1e1b4b),
    light-dark(#eef1f7, #080d1a) 65%
  );
}

.phone {
  position: relative;
  width: 100%;
  height: 100%;

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }

  /* The status bar and home indicator are black on a light screen and white on a dark one. */
  &::before,
  &::after {
    content: '';
    position: absolute;
    pointer-events: none;
    backdrop-filter: grayscale(1) contrast(100) invert(1);
  }

  &::before {
    inset: 0 0 auto;
    height: 47px;
    mask: url('./statusBar.svg') center no-repeat;
  }

  &::after {
    inset: auto 33% 8px;
    height: 5px;
    border-radius: 3px;
  }
}

@media (min-width: 820px) {
  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 48px);
    overflow: hidden;
    border-radius: 46px;
    box-shadow:
      0 0 0 9px #0b1020,
      0 0 0 11px #475569,
      0 32px 72px #0f172a59;
  }
}

@media not (min-width: 820px) {
  .preview-page .dev-panel {
    display: none;
  }
}
