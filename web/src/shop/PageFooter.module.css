.footer {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: var(--column-width);
  margin-inline: auto;
  padding: 12px 20px 32px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
