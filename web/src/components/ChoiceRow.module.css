.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--touch-target);
  padding-block: 4px;
  cursor: pointer;
}

.control {
  display: grid;
  flex: none;
  place-items: center;
  width: 22px;
  height: 22px;
  border: 2px solid var(--control-border);
  border-radius: 6px;
  appearance: none;
  cursor: inherit;
}

.control[type='radio'] {
  border-radius: 50%;
}

.control[type='radio']:checked {
  border: 7px solid var(--accent);
}

.control[type='checkbox']:checked {
  border-color: var(--accent);
  background: var(--accent);
}

.control[type='checkbox']:checked::after {
  width: 5px;
  height: 10px;
  margin-top: -3px;
  border: solid var(--card);
  border-width: 0 2px 2px 0;
  content: '';
  transform: rotate(45deg);
}

.control[aria-invalid='true'] {
  border-color: var(--error-text);
}

.control:disabled,
.control:disabled ~ span {
  opacity: 0.45;
}

.label {
  flex: 1;
}

.detail {
  flex: none;
  color: var(--text-secondary);
  font-size: 0.875rem;
}
