.statusHeader {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  padding: 24px 0 8px;
  text-align: center;
}

.statusHeader > span {
  display: flex;
  animation: scale-in 300ms ease-out;
}

.statusHeader p {
  text-wrap: balance;
  color: var(--text-secondary);
}

.successIcon {
  color: var(--success-icon);
}

.accentIcon {
  color: var(--accent);
}

.neutralIcon {
  color: var(--control-border);
}

.payment {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 16px;
  border: 1px solid var(--accent-border);
  border-radius: var(--radius);
  background: var(--accent-tint);
}

.payment h2 {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.paid {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 16px;
  border-radius: var(--radius);
  background: var(--success-fill);
  color: var(--success-text);
  font-weight: 700;
}

.paid > :last-child {
  margin-left: auto;
}

.amountDue {
  font-size: 1.625rem;
  font-weight: 700;
}

.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

/* The button takes a full row only when it no longer fits beside the account. */
.account > p {
  flex: 999 1 auto;
}

.account > button {
  flex-grow: 1;
}

.account > label {
  width: 100%;
}

.pickup {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-bottom: 12px;
  border-bottom: 1px solid var(--divider);
}

.cardTitle {
  font-size: 1rem;
}

@keyframes scale-in {
  from {
    transform: scale(0.4);
  }

  70% {
    transform: scale(1.15);
  }
}
