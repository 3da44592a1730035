:host {
  position: relative;
  display: block;
  aspect-ratio: 2 / 3;
  overflow: clip;
  border-radius: 2px 4px 4px 2px;
  background: var(--wash);
  box-shadow: 1px 1px 3px var(--shadow);
  container-type: inline-size;
  // The type is part of a picture, so it follows the cover's size and not the reader's text size.
  text-size-adjust: none;
}

img,
.cloth {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

img {
  object-fit: cover;
}

.cloth {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: 24cqw 10cqw 17cqw 15cqw;
  background-image: linear-gradient(
    90deg,
    #0004,
    #fff2 2.5%,
    #0003 5.5%,
    #fff1 8%,
    #0000 40%,
    #0002
  );
  color: var(--gilt);
  font-family: var(--serif);
  text-align: center;

  &::before,
  &::after {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    overflow: hidden;
    overflow-wrap: anywhere;
  }

  &::before {
    content: attr(data-title);
    font-size: var(--title-size);
    font-weight: 600;
    line-height: 1.2;
    -webkit-line-clamp: 5;
  }

  &::after {
    content: attr(data-authors);
    font-size: 7.5cqw;
    letter-spacing: 0.03em;
    line-height: 1.25;
    -webkit-line-clamp: 2;
  }
}

.large {
  --title-size: 13.5cqw;
}

.medium {
  --title-size: 10.5cqw;
}

.small {
  --title-size: 8.5cqw;
}

.frame {
  outline: 2.4cqw double #f3e2b877;
  outline-offset: -9.5cqw;
  padding-inline: 12cqw;
}

.bands {
  box-shadow:
    inset 0 9cqw #0003,
    inset 0 10cqw #f3e2b8aa,
    inset 0 -8cqw #0003,
    inset 0 -9cqw #f3e2b8aa;
}

.plate {
  padding: 20cqw 7cqw 12cqw 12cqw;

  &::before {
    border: solid var(--gilt);
    border-width: 7cqw 2cqw;
    border-radius: 1cqw;
    background: var(--gilt);
    color: #2b2118;
  }
}

// A book that is only wished for does not stand on the shelf yet.
:host(.wished) {
  outline: 1.5px dashed var(--outline);
  outline-offset: -1px;
  // Light in both themes, since a cover that fades into the dark looks muddy.
  background: var(--gilt);
  box-shadow: none;

  > * {
    opacity: 0.62;
  }
}
