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

.hours div {
  display: flex;
  gap: 12px;
}

.hours dt {
  min-width: 4em;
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
