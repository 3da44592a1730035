:host {
  display: block;
  flex: none;
  width: 5em;
  height: 1em;
  background: linear-gradient(90deg, var(--star) var(--filled), var(--empty) var(--filled));
  mask: url('./star.svg') 0 0 / 20% 100% repeat-x;
  --empty: color-mix(in srgb, var(--outline) 55%, transparent);
}
