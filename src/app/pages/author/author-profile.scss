:host(.sheet) {
  --gap: 24px;
  max-width: 56rem;
}

// A bookplate. The line for the years is always there, so that their arrival moves nothing.
.plate {
  justify-self: center;
  width: min(100%, 26rem);
  padding: 22px 16px 12px;
  border: 4px double var(--accent);
  border-radius: 3px;
  background: var(--leaf);
  text-align: center;
}

h1 {
  font-size: min(1.75rem, 10vw);
  line-height: 1.2;

  &::after {
    content: '';
    display: block;
    width: 96px;
    height: 9px;
    margin: 10px auto 6px;
    background:
      radial-gradient(circle, var(--accent) 2.5px, var(--leaf) 3.5px 9px, #0000 0),
      linear-gradient(var(--accent) 0 0) center / 100% 1px no-repeat;
  }
}

.life {
  min-height: 1lh;
  color: var(--ink-soft);
  font: 1.0625rem / 1.4 var(--serif);
}

// Room for the line that says what is awaited, so that its going moves nothing.
.status {
  --gap: 8px;
  justify-content: center;
  grid-template-columns: minmax(0, auto);
  min-height: 28px;
  margin-block: -14px;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 16px;
}

.on-boards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(max(6rem, 14%), 44%), 1fr));
  gap: 20px 14px;
  // Room for a focus ring, and for the board to pass the covers.
  margin-inline: -6px;
  padding-inline: 6px;
  overflow-x: clip;

  &:empty {
    display: none;
  }
}

ion-button {
  justify-self: center;
}
