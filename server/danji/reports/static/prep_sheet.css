@page {
  size: A4;
  margin: 12mm 12mm 14mm;

  @bottom-center {
    content: counter(page) ' / ' counter(pages);
    font: 9pt sans-serif;
  }
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 2mm 6mm;
  padding-bottom: 3mm;
  border-bottom: 2px solid;
}

h1 {
  font-size: 20pt;
  line-height: 1.2;
}

h2 {
  margin: 5mm 0 2mm;
  font-size: 12pt;
  break-after: avoid;
}

.totals {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(56mm, 1fr));
  gap: 2mm;
  padding-right: 1px;
}

.totals section {
  padding: 2mm 3mm;
  border: 1px solid #b9bfc6;
  border-radius: 2mm;
  break-inside: avoid;
}

.totals h3 {
  font-size: 11pt;
}

.order {
  display: flex;
  flex-wrap: wrap;
  gap: 2mm 4mm;
  padding: 3mm 0;
  border-top: 1px solid #b9bfc6;
  break-inside: avoid;
}

.customer {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 0.5mm;
  width: 44mm;
}

.customer h3 {
  display: flex;
  align-items: center;
  gap: 2mm;
  font-size: 14pt;
}

.checkbox {
  width: 5mm;
  height: 5mm;
  border: 1.5px solid;
  border-radius: 1mm;
  font-size: 11pt;
  line-height: 4.4mm;
  text-align: center;
}

.lines {
  display: flex;
  flex: 1 1 80mm;
  flex-direction: column;
  gap: 2.5mm;
}

.lines strong {
  margin-right: 1mm;
  font-size: 11pt;
}

.answer {
  display: grid;
  grid-template-columns: 28mm 1fr;
  align-items: baseline;
  gap: 2mm;
  margin-top: 1mm;
}

.answer:has(img) {
  align-items: start;
}

.answer dt {
  color: #4b545c;
  font-size: 9pt;
}

.answer [data-type='shortText'] {
  font-size: 14pt;
  font-weight: 700;
  line-height: 1.3;
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 2mm;
}

.photos img {
  max-width: 45mm;
  height: 26mm;
  border-radius: 1.5mm;
  object-fit: contain;
}

@media screen and (max-width: 480px) {
  h1 {
    font-size: 16pt;
  }
}
