* {
  box-sizing: border-box;
  margin: 0;
}

body {
  color: #1e2329;
  font: 10pt/1.4 -apple-system, Roboto, 'Apple SD Gothic Neo', 'Noto Sans CJK KR', 'Malgun Gothic',
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

.spread {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 3mm;
}

.spread > :last-child {
  flex: none;
}

.secondary {
  color: #4b545c;
  font-size: 9pt;
  font-weight: 400;
}

.exact-text {
  white-space: pre-wrap;
}

/* Outlined, so that it stands out on a monochrome printer. */
.flag {
  padding: 0 1.5mm;
  border: 1px solid;
  border-radius: 1mm;
  font-size: 9pt;
  font-weight: 700;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  max-width: 368px;
  min-height: 90vh;
  margin: auto;
  padding: 24px;
  color: #5e6770;
  font-size: 15px;
  text-align: center;
  text-wrap: balance;
}

.message svg {
  width: 104px;
  height: 104px;
  margin-bottom: 12px;
  padding: 24px;
  border-radius: 50%;
  background: #ffefe3;
  fill: none;
  stroke: #c44800;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.5;
}

.message h1 {
  color: #1e2329;
  font-size: 20px;
}

.toolbar {
  display: none;
}

@media screen {
  body {
    background: #f1f3f5;
  }

  .toolbar {
    position: sticky;
    top: 0;
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    padding: 12px 16px;
    background: #fff;
    box-shadow: 0 2px 8px rgb(0 0 0 / 8%);
    font-size: 14px;
  }

  .toolbar button {
    flex: none;
    min-height: 48px;
    padding: 0 28px;
    border: 0;
    border-radius: 12px;
    background: #cc4b00;
    color: #fff;
    font: inherit;
    font-size: 16px;
    font-weight: 700;
    cursor: pointer;
  }

  .paper {
    max-width: 210mm;
    margin: 16px auto;
    padding: min(12mm, 4vw);
    background: #fff;
  }
}
