.calendar {
  padding: 8px 10px 12px;
}

.monthHeader {
  display: flex;
  align-items: center;
  padding-left: 8px;
}

.monthHeader h3 {
  flex: 1;
}

.days {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  text-align: center;
}

.weekday {
  padding-block: 6px;
  color: var(--text-secondary);
  font-size: 0.75rem;
}

/* A transparent radio button covers the tile that shows its state. */
.tile {
  position: relative;
  display: grid;
}

.tile input {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: var(--radius);
  appearance: none;
  cursor: pointer;
}

.tile span {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  min-height: 46px;
  border-radius: var(--radius);
  font-weight: 600;
  line-height: 1.2;
  white-space: nowrap;
}

.tile input:enabled:hover + span {
  background: var(--accent-tint);
}

.tile input:enabled:checked + span {
  background: var(--button);
  color: var(--card);
}

.tile input:disabled {
  cursor: default;
}

.tile input:disabled + span {
  color: var(--text-disabled);
  font-weight: 400;
}

.day {
  composes: tile;
}

/* Out of the flow, so that the numbers of a week share one baseline. */
.day small {
  position: absolute;
  bottom: 1px;
  pointer-events: none;
  color: var(--text-secondary);
  font-size: 0.6875rem;
}

.slotTitle {
  scroll-margin-bottom: 140px;
}

.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.25rem, 1fr));
  gap: 8px;
}

.slot {
  composes: tile;
}

.slot span {
  background: var(--neutral-fill);
  color: var(--neutral-text);
}

.slot input:disabled + span {
  text-decoration: line-through;
}

/* An even column count keeps full hours above one another. */
@media (min-width: 600px) {
  .slots {
    grid-template-columns: repeat(auto-fill, minmax(3.625rem, 1fr));
  }
}
