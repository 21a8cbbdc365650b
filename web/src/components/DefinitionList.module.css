.list {
  display: grid;
  grid-template-columns: fit-content(40%) 1fr;
  gap: 0.35em 16px;
}

.list div {
  display: contents;
}

.list dt {
  color: var(--text-secondary);
}

.stacked {
  display: grid;
  gap: 8px;
}

.stacked dt {
  font-weight: 700;
}
