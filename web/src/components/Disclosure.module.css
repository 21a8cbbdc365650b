.disclosure {
  font-size: 0.8125rem;
}

.disclosure summary {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: var(--touch-target);
  color: var(--text-secondary);
  font-weight: 600;
  list-style: none;
}

.disclosure summary::-webkit-details-marker {
  display: none;
}

.disclosure[open] summary > span {
  transform: rotate(180deg);
}

.content {
  padding: 12px;
  border-radius: var(--radius);
  background: var(--neutral-fill);
  color: var(--text);
  white-space: pre-wrap;
}
