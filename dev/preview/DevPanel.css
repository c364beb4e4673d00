.dev-panel {
  --brand-text: light-dark(#4f46e5, #a5b4fc);
  --brand-tint: light-dark(#eef2ff, #292d63);
  --muted-fill: light-dark(#edf1f7, #2a384d);

  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 360px;
  max-height: calc(100% - 32px);
  color: light-dark(#0f172a, #f1f5f9);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;

  h1 {
    margin: 0;
    font:
      26px Inter-Bold,
      sans-serif;
    letter-spacing: -0.5px;
  }

  h2,
  strong {
    margin: 0;
    font:
      14px/1.4 Inter-SemiBold,
      sans-serif;
  }

  p,
  small {
    display: block;
    margin: 0;
    color: light-dark(#5b6b82, #a3b1c6);
    font-size: inherit;
    overflow-wrap: anywhere;
  }

  [role='alert'] {
    margin-top: 8px;
    color: light-dark(#b91c1c, #fca5a5);
  }

  output {
    color: var(--brand-text);
    font:
      26px Inter-Bold,
      sans-serif;
    font-variant-numeric: tabular-nums;
    letter-spacing: 2px;
    user-select: all;
  }

  button {
    border: 0;
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:disabled {
      opacity: 0.6;
      cursor: progress;
    }
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }

  .card {
    padding: 16px;
    border: 1px solid light-dark(#e2e8f0, #334155);
    border-radius: 20px;
    background: light-dark(#fff, #1e293b);
  }

  .badge,
  .avatar,
  .clock-steps button {
    background: var(--brand-tint);
    color: var(--brand-text);
    font-family: Inter-SemiBold, sans-serif;
  }

  .badge {
    padding: 4px 12px;
    border: 1px solid;
    border-radius: 16px;
  }

  .avatar {
    display: grid;
    flex: none;
    place-items: center;
    width: 36px;
    height: 36px;
    border-radius: 50%;
    text-transform: uppercase;
  }

  .logins {
    display: flex;
    flex-direction: column;
    min-height: 0;

    ul {
      margin: 8px -8px -8px;
      padding: 0;
      overflow-y: auto;
      list-style: none;
      scrollbar-width: thin;
    }

    button {
      display: flex;
      align-items: center;
      gap: 12px;
      width: 100%;
      padding: 6px 8px;
      text-align: left;
      outline-offset: -2px;
    }
  }

  .clock-steps button {
    flex: 1;
    height: 44px;
    margin-top: 12px;
  }

  .card button:hover {
    background: var(--muted-fill);
  }
}
