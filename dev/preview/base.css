body {
  margin: 0;
  font-family: 'Roboto Variable', sans-serif;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}

.linked-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
