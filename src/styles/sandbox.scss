// Marks every screen of the build with the stand-in store.
body::after {
  content: 'TEST';
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 1000;
  padding: 0 10px;
  border-radius: 0 0 3px 3px;
  background: var(--accent);
  color: var(--on-accent);
  font: 700 11px / 14px var(--serif);
  letter-spacing: 0.15em;
  translate: -50%;
  pointer-events: none;
}
