.fields {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
