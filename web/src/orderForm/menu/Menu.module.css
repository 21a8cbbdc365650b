.list {
  border-radius: var(--radius);
  background: var(--card);
  box-shadow: var(--shadow);
}

.list > li {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
}

.list > li + li {
  border-top: 1px solid var(--divider);
}

.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
}

.row > button {
  padding-inline: 16px;
}

/* Extends the Add button's hit area over the whole row. */
.row > button::after {
  position: absolute;
  inset: 0;
  content: '';
}

.details {
  flex: 1;
  min-width: 0;
}

.description {
  display: -webkit-box;
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  line-height: 1.35;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.price {
  margin-top: 2px;
  font-size: 0.875rem;
  font-weight: 600;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 4px;
}

.chips:empty {
  display: none;
}

.chips > span {
  flex-shrink: 1;
}

.line {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 10px 10px 10px 14px;
  border-radius: var(--radius);
  background: var(--page);
  font-size: 0.875rem;
}

.lineActions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.lineActions > :first-child {
  margin-right: auto;
  font-size: 1rem;
}

.sheetSection + .sheetSection {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}
