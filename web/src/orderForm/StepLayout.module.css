.page {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px 24px;
}

.title {
  margin-top: 4px;
}

.cart h2 {
  font-size: 1rem;
}

.emptyCart {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 24px;
  color: var(--accent);
  text-align: center;
}

@media (max-width: 899px) {
  .page {
    padding-bottom: calc(80px + env(safe-area-inset-bottom));
  }

  .sidebar {
    display: contents;
  }

  .sidebar .cart {
    display: none;
  }

  .dock {
    position: fixed;
    z-index: 1;
    inset: auto 0 0;
    padding: 12px max(16px, calc((100% - var(--column-width)) / 2 + 16px))
      max(12px, env(safe-area-inset-bottom));
    background: var(--card);
    box-shadow: 0 -2px 12px rgb(0 0 0 / 8%);
  }
}

.dock {
  display: flex;
}

@media (min-width: 900px) {
  .page {
    --column-width: 980px;
  }

  .form {
    grid-template-rows: auto 1fr;
    grid-template-columns: minmax(0, 1fr) 360px;
    align-items: start;
    padding-top: 24px;
  }

  .sidebar {
    position: sticky;
    top: 80px;
    display: flex;
    flex-direction: column;
    grid-row: span 2;
    gap: 12px;
    max-height: calc(100vh - 96px);
  }

  .cart {
    overflow-y: auto;
  }
}
