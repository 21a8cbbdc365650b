.footer {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 100%;
  max-width: var(--column-width);
  margin-inline: auto;
  padding: 12px 16px 24px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
