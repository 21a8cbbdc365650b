.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.label {
  font-weight: 700;
}

.optional {
  margin-left: 6px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  white-space: nowrap;
}

.counter {
  flex: none;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.help {
  margin-top: -4px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  white-space: pre-wrap;
}

.help:empty {
  display: none;
}

.input {
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1.5px solid var(--field-border);
  border-radius: var(--radius);
  background: var(--card);
  /* iOS zooms the page when a focused field is under 16px. */
  font-size: 1rem;
  appearance: none;
  resize: none;
}

.input:focus-within {
  border-color: var(--accent);
  outline: 1px solid var(--accent);
  outline-offset: 0;
}

.input[aria-invalid='true'] {
  border-color: var(--error-text);
  outline-color: var(--error-text);
}

.error {
  color: var(--error-text);
  font-size: 0.8125rem;
  font-weight: 600;
  text-wrap: balance;
}
