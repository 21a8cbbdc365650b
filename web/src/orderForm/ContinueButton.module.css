.summary {
  flex: 1;
  text-align: left;
}
