// The card in the pocket of a library book.
@mixin card {
  border: 1px solid var(--rule);
  border-top: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
}
