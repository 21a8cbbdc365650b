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
  gap: 14px;
}

.purchase {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: auto;
  padding-top: 4px;
  font-weight: 700;
}

.purchase > button {
  min-height: 36px;
  padding-inline: 16px;
  font-size: 0.875rem;
}

/* Extends the Add button's hit area over the whole row. */
.purchase > button::after {
  position: absolute;
  inset: 0;
  content: '';
}

.details {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}

.details h3 {
  line-height: 1.3;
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

.introduction {
  display: grid;
  gap: 4px;
}

.photo {
  width: 100%;
  margin-bottom: 8px;
  border-radius: var(--radius);
  aspect-ratio: 4 / 3;
  background: var(--accent-tint) center / cover;
  object-fit: cover;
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
  border: 1px solid var(--accent-border);
  border-radius: var(--radius);
  font-size: 0.875rem;
}

.lineActions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}

.lineActions > :first-child {
  margin-right: auto;
  font-size: 1rem;
}

.introduction:has(p, img) + .sheetSection,
.sheetSection + .sheetSection {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}
