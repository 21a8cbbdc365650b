.stepper {
  display: inline-flex;
  flex: none;
  align-items: center;
  border-radius: 22px;
  background: var(--accent-tint);
  box-shadow: inset 0 0 0 1px var(--accent-border);
  color: var(--accent-text);
  font-weight: 700;
}

.stepper output {
  min-width: 18px;
  text-align: center;
}

.stepper button > span {
  scale: 0.82;
}
