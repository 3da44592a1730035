// Lays out cards that each stand on a piece of shelf board.
@mixin grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(max(6rem, 14%), 44%), 1fr));
  gap: 20px 14px;
  // Room for a focus ring, and for the board to pass the covers.
  margin-inline: -6px;
  padding-inline: 6px;
  overflow-x: clip;
}
