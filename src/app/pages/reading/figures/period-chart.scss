@use 'sass:list';
@use '../almanac';

// The cloth and the height of each spine in a row, which then repeats.
$spines:
  0 92%,
  1 78%,
  3 100%,
  2 84%,
  6 72%,
  5 96%,
  4 82%;

:host {
  display: block;
  container-type: inline-size;
}

h2 {
  @include almanac.heading;
}

ol {
  @include almanac.list;
}

.row {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 0 6px;
  width: 100%;
}

button {
  @include almanac.figure;
  border-bottom: 1px solid var(--rule);
  border-radius: 0;
  font-family: var(--serif);

  &:disabled {
    min-height: 30px;
    color: var(--ink-soft);
  }
}

.columns {
  color: var(--ink-soft);
  font-size: min(0.75rem, 4cqw);
  line-height: 2;
}

.name {
  flex: 0 0 min(3.25rem, 18cqw);
  font-size: min(0.9375rem, 5.4cqw);
  font-weight: 600;
  line-height: 1.1;
}

.amount {
  flex: none;
  min-width: min(3.25rem, 18cqw);
  text-align: end;

  button & {
    font-size: min(0.9375rem, 5.4cqw);
  }
}

.shelf {
  flex: 1;
  align-self: end;
  container-type: inline-size;

  > * {
    --spine: min(12px, 100cqw / var(--most));
    $count: list.length($spines);
    $layers: ();

    @for $at from 1 through $count {
      $spine: list.nth($spines, $at);
      $cloth: color-mix(in srgb, var(--cloth-#{list.nth($spine, 1)}) 84%, var(--gilt));
      $layers: list.append(
        $layers,
        linear-gradient(90deg, $cloth calc(var(--spine) - 1px), #0000 0)
          calc(var(--spine) * #{$at - 1})
          100% /
          calc(var(--spine) * #{$count})
          list.nth($spine, 2)
          repeat-x,
        comma
      );
    }

    display: block;
    width: calc(var(--spine) * var(--spines));
    height: 34px;
    background: $layers;

    :disabled & {
      height: 0;
    }
  }
}
