.header {
  position: sticky;
  z-index: 1;
  top: 0;
  background: var(--card);
  box-shadow: inset 0 -3px var(--divider);
}

.content {
  display: flex;
  align-items: center;
  gap: 4px;
  max-width: var(--column-width);
  margin-inline: auto;
  padding: 4px 16px 4px 4px;
  white-space: nowrap;
}

.content h1 {
  flex: 1;
  overflow: hidden;
  font-size: 1rem;
  text-overflow: ellipsis;
}

.progress {
  height: 3px;
  background: var(--gradient);
  transition: width 240ms;
}
