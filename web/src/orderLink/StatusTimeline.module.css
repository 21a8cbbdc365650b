.timeline {
  display: flex;
}

.timeline li {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-align: center;

  --marker-color: var(--field-border);
}

.timeline li[data-reached='true'] {
  --marker-color: var(--accent);
}

.timeline li[aria-current] {
  color: var(--text);
  font-weight: 700;
}

.timeline li + li::before {
  position: absolute;
  top: 11px;
  right: calc(50% + 16px);
  width: calc(100% - 32px);
  height: 2px;
  background: var(--marker-color);
  content: '';
}

.marker {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--marker-color);
  color: var(--card);
}
