:root {
  --gradient: linear-gradient(90deg, #e65c00, #dd2476);
  --gradient-tile: rgb(0 0 0 / 24%);
  --accent: #e65c00;
  --accent-text: #c44800;
  --accent-tint: #fff5f0;
  --accent-border: #ffd6c5;
  --button: #cc4b00;
  --page: #f8f9fa;
  --card: #ffffff;
  --divider: #eef0f2;
  --field-border: #e1e4e8;
  --control-border: #8b949e;
  --text: #1e2329;
  --text-secondary: #5e6770;
  --text-disabled: #9aa1a9;
  --neutral-fill: #f1f3f5;
  --neutral-text: #4b545c;
  --warning-fill: #fef3c7;
  --warning-text: #92400e;
  --success-fill: #e3f9e5;
  --success-text: #17702e;
  --success-icon: #1fa34a;
  --error-fill: #fde8e8;
  --error-text: #b42318;
  --radius: 12px;
  --radius-large: 20px;
  --shadow: 0 2px 4px rgb(0 0 0 / 5%);
  --touch-target: 44px;
  --column-width: 600px;

  color-scheme: only light;
  /* Keeps a focused control clear of the sticky header and the docked bar. */
  scroll-padding: 80px 0 120px;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font: 0.9375rem/1.45 -apple-system, BlinkMacSystemFont, Roboto, 'Apple SD Gothic Neo',
    'Noto Sans KR', 'Noto Sans CJK KR', 'Segoe UI', 'Malgun Gothic', sans-serif;
  /* Korean lines break between words; a word longer than the line still wraps. */
  word-break: keep-all;
  overflow-wrap: anywhere;
}

/* Keeps the footer at the bottom of a short page. */
#root {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

main {
  flex: 1;
}

p,
dd {
  text-wrap: pretty;
}

body:has(dialog[open]) {
  overflow: hidden;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.25;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}

h3 {
  font-size: 1rem;
}

ul,
ol {
  list-style: none;
}

fieldset {
  min-width: 0;
  border: 0;
}

a {
  color: var(--accent-text);
}

button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
  touch-action: manipulation;
}

button:disabled {
  cursor: default;
}

button:enabled:active {
  opacity: 0.75;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

h1:focus-visible,
h2:focus-visible {
  outline: none;
}

.column {
  width: 100%;
  max-width: var(--column-width);
  margin-inline: auto;
  padding: 16px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  padding: 16px;
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: var(--shadow);
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-wrap;
  text-wrap: pretty;
}

.amount {
  flex: none;
  font-weight: 700;
  white-space: nowrap;
}

.figure {
  font-size: 1.25rem;
  font-weight: 700;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}

/* Server-rendered content of #root, which the script replaces. */
.fallback h1 {
  padding: 32px 16px;
  background: var(--gradient);
  color: var(--card);
}

.fallback p {
  padding: 16px;
  color: var(--text-secondary);
  animation: fade-in 300ms 3s backwards;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
