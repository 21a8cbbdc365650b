.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  margin-block: 4px 6px;
}

.photo {
  position: relative;
}

.photo > button {
  position: absolute;
  top: -10px;
  right: -10px;
  background: radial-gradient(circle, var(--card) 10px, transparent 11px);
}

.picker {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: 84px;
  min-height: 84px;
  border: 1.5px dashed var(--accent);
  border-radius: 10px;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 600;
  cursor: pointer;
}

.picker:focus-within {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.limits {
  color: var(--text-secondary);
  font-size: 0.75rem;
}
