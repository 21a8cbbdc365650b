.frame {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: 10px;
  background: var(--accent-tint);
  color: var(--accent);
}

.frame img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
