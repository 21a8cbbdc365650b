/* A4 label stock with 2 × 4 labels of 99.1 × 67.7 mm and a 2.5 mm gap between the columns. */
@page {
  size: A4;
  margin: 13mm 4.6mm 10mm;
}

.paper {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 99.1mm));
  justify-content: center;
  column-gap: 2.5mm;
}

.paper + .paper {
  break-before: page;
}

.label {
  display: flex;
  flex-direction: column;
  gap: 1mm;
  height: 67.7mm;
  padding: 5mm 6mm;
  outline: 1px dashed #d3d7dc;
  outline-offset: -1.5mm;
}

.pickup {
  padding-bottom: 1.5mm;
  border-bottom: 1.5px solid;
}

.pickup strong {
  font-size: 13pt;
}

.label h2 {
  overflow: hidden;
  flex: none;
  font-size: 17pt;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.label h2 small {
  font-size: 11pt;
  font-weight: 400;
}

/* A label has a fixed size, so long text ends in an ellipsis; the prep sheet has all of it. */
.item,
.answers {
  display: -webkit-box;
  flex: none;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.answers {
  margin-bottom: auto;
  font-size: 11pt;
  line-height: 1.3;
  -webkit-line-clamp: 4;
}

.answers [data-type='shortText'] {
  font-weight: 700;
}

@media screen {
  .paper {
    grid-template-columns: repeat(auto-fill, min(99.1mm, 100%));
    padding-inline: 4.6mm;
  }
}
