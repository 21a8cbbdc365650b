.list {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.list dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.list dd {
  display: flex;
  gap: 6px;
  font-weight: 600;
  white-space: pre-wrap;
}

.list dd:has(img) {
  margin-top: 4px;
}
