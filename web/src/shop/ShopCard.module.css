.title {
  font-size: 1rem;
}

.row {
  display: flex;
  gap: 12px;
}

.row > span {
  color: var(--text-secondary);
}

.hours {
  display: grid;
  grid-template-columns: auto auto;
  column-gap: 12px;
}

.hours div {
  display: contents;
}

.hours dt {
  color: var(--text-secondary);
}

.phone {
  composes: row;
  align-items: center;
  align-self: flex-start;
  min-height: var(--touch-target);
  margin-block: -10px;
  font-weight: 600;
  text-decoration: none;
}
