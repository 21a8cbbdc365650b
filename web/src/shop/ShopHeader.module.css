.header {
  background: var(--gradient);
  color: var(--card);
}

.content {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: var(--column-width);
  margin-inline: auto;
  padding: 24px 16px 20px;
}

.identity {
  display: flex;
  align-items: center;
  gap: 12px;
}

.identity h1 {
  flex: 1;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.facts li {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 5px 8px;
  border-radius: var(--radius-large);
  background: var(--gradient-tile);
  font-size: 0.8125rem;
  font-weight: 600;
}
