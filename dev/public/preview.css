:root {
  --backdrop: #dbe7f2;
  --screen: #f1f5f9;
  --card: #ffffff;
  --text: #0f1720;
  --text-secondary: #566575;
  --outline: #c6d3df;
  --primary-soft: #e2f3fc;
  --on-primary-soft: #0a6b9e;
  --bezel: #0f1720;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #060a12;
    --screen: #0b1220;
    --card: #131c2b;
    --text: #eaf1f8;
    --text-secondary: #9aacc0;
    --outline: #38495f;
    --primary-soft: #0b3b58;
    --on-primary-soft: #7fd1f5;
    --bezel: #1e2a3c;
  }
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--screen);
}

#root {
  display: flex;
  flex: 1;
  height: 100%;
}

#dev-controls {
  display: none;
}

/* The same query as in controls/mountDevControls.tsx. */
@media (min-width: 860px) and (min-height: 480px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 56px;
    background: radial-gradient(circle at 30% 20%, var(--primary-soft), var(--backdrop) 70%);
  }

  /* The body is the screen, so that modals, which are its fixed children, stay inside the frame. */
  body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    contain: strict;
    border-radius: 28px;
    box-shadow:
      0 0 0 11px var(--bezel),
      0 0 0 13px #566575,
      0 32px 64px 8px rgb(7 40 66 / 35%);
  }

  #dev-controls {
    display: grid;
    gap: 12px;
    width: 340px;
    max-height: calc(100vh - 24px);
    overflow-y: auto;
    color: var(--text);
    font:
      14px/1.45 system-ui,
      sans-serif;
  }
}

#dev-controls {
  & :is(h1, h2, p) {
    margin: 0;
  }

  & h1 {
    padding-left: 40px;
    background: url('/favicon.svg') left / 30px no-repeat;
    font-size: 22px;
  }

  & h2 {
    font-size: 15px;
  }

  & p {
    color: var(--text-secondary);
    overflow-wrap: anywhere;
  }

  & section {
    display: grid;
    gap: 8px;
    padding: 16px;
    border-radius: 16px;
    background: var(--card);
  }

  & :is(code, output) {
    color: var(--on-primary-soft);
    font-weight: 700;
    user-select: all;
  }

  & output {
    padding: 6px;
    border-radius: 12px;
    background: var(--primary-soft);
    font-size: 28px;
    letter-spacing: 6px;
    text-align: center;
  }

  & .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  & button {
    padding: 5px 9px;
    border: 2px solid var(--outline);
    border-bottom-width: 4px;
    border-radius: 12px;
    background: none;
    color: inherit;
    font: inherit;
    font-size: 13px;
    font-weight: 600;
    cursor: pointer;
  }

  & button[aria-pressed='true'] {
    border-color: currentColor;
    background: var(--primary-soft);
    color: var(--on-primary-soft);
  }

  & button:disabled {
    opacity: 0.45;
    cursor: default;
  }
}

/* A phone selects no text on a long press. */
#root {
  user-select: none;
}

/* TextField draws its own focus outline. */
#root :is(input, textarea) {
  outline: none;
  user-select: text;
}

/* A phone keeps a covered screen's layout. Without it, a list there loses its scroll position. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web's Switch ignores thumbColor while it is on. */
#root div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
