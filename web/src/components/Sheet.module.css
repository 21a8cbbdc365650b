.sheet {
  width: 100%;
  max-width: 520px;
  max-height: none;
  margin: auto auto 0;
  border: 0;
  border-radius: var(--radius-large) var(--radius-large) 0 0;
  background: var(--card);
  color: inherit;
  animation: slide-up 240ms ease-out;
}

.sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}

.form {
  display: flex;
  flex-direction: column;
  max-height: 90vh;
  max-height: 90dvh;
}

.header {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 16px 8px 12px 20px;
  border-bottom: 1px solid var(--divider);
}

.titles {
  flex: 1;
}

.content {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px 20px;
  overflow-y: auto;
  overscroll-behavior: contain;
  scroll-padding-block: 48px;
}

.content:not(:has(p, img, fieldset)) {
  display: none;
}

.footer {
  display: flex;
  gap: 12px;
  padding: 12px 20px max(16px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--divider);
}

.footer > [role='group'] {
  border-radius: var(--radius);
}

.footer > button {
  flex: 1;
}

@media (min-width: 640px) {
  .sheet {
    margin: auto;
    border-radius: var(--radius-large);
  }
}

@keyframes slide-up {
  from {
    transform: translateY(48px);
  }
}
