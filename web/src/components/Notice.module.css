.base {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius);
  font-size: 0.875rem;
}

.base ul {
  margin-top: 4px;
  padding-left: 16px;
  list-style: disc;
}

.information {
  composes: base;
  background: var(--warning-fill);
  color: var(--warning-text);
}

.error {
  composes: base;
  background: var(--error-fill);
  color: var(--error-text);
}
