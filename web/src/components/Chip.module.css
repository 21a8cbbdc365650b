.base {
  flex: none;
  padding: 3px 10px;
  border-radius: var(--radius);
  font-size: 0.75rem;
  font-weight: 600;
}

.warning {
  composes: base;
  background: var(--warning-fill);
  color: var(--warning-text);
}

.neutral {
  composes: base;
  background: var(--neutral-fill);
  color: var(--neutral-text);
}
