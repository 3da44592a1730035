.prose {
  font-family: var(--serif);
  line-height: 1.55;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
