.icon {
  display: inline-block;
  flex: none;
  background: currentColor;
  mask-size: contain;
  forced-color-adjust: preserve-parent-color;
}
