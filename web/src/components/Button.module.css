.base {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: var(--touch-target);
  min-height: var(--touch-target);
  border-radius: var(--radius);
  font-weight: 600;
  text-decoration: none;
}

.primary {
  composes: base;
  flex: auto;
  min-height: 52px;
  padding: 8px 16px;
  background: var(--button);
  color: var(--card);
  font-size: 1rem;
  font-weight: 700;
}

.primary[aria-disabled='true'] {
  opacity: 0.7;
}

.secondary {
  composes: base;
  padding: 8px 16px;
  border: 1px solid var(--accent-border);
  background: var(--card);
  color: var(--accent-text);
}

.pill {
  composes: base;
  padding: 0 20px;
  border: 1px solid var(--accent-border);
  border-radius: 22px;
  background: var(--accent-tint);
  color: var(--accent-text);
}

.text {
  composes: base;
  justify-content: flex-end;
  margin-block: -10px;
  color: var(--accent-text);
}

.onGradient {
  composes: base;
  padding: 0 12px;
  background: var(--gradient-tile);
  font-size: 0.8125rem;
}

.iconOnly {
  composes: base;
}

.iconOnly:disabled,
.iconOnly[aria-disabled='true'] {
  opacity: 0.3;
}
