.spinner {
  flex: none;
  width: 20px;
  height: 20px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotate 800ms linear infinite;
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}
