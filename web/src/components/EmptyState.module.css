.container {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 48px 16px;
  text-align: center;
}

.circle {
  display: grid;
  place-items: center;
  width: 104px;
  height: 104px;
  margin-bottom: 8px;
  border: 1px solid var(--accent-border);
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}

.message {
  max-width: 360px;
  margin-bottom: 8px;
  color: var(--text-secondary);
  white-space: pre-wrap;
  text-wrap: balance;
}
