.line {
  display: flex;
  gap: 12px;
}

.details {
  flex: 1;
  align-self: center;
}

.details dl {
  margin-top: 6px;
}

.heading {
  display: flex;
  justify-content: space-between;
  gap: 12px;
}

.total {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
  font-size: 1rem;
  font-weight: 700;
}

.total strong {
  font-size: 1.25rem;
  font-weight: inherit;
}
