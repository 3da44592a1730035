ion-split-pane:has(app-media-page) > ion-menu.menu-pane-visible {
  display: none;
}

app-media-page {
  .viewer {
    display: grid;
    grid-template: minmax(40vh, 1fr) auto / minmax(0, 1fr);
    height: 100%;
  }

  .controls {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 4px 24px;
    padding: 6px var(--gutter-right) calc(var(--ion-safe-area-bottom, 0px) + 12px)
      var(--gutter-left);
    border-top: 1px solid var(--rule);
  }

  .pager {
    display: flex;
    flex: 1 1 10rem;
    align-items: center;
    justify-content: space-between;
    font: 500 1.0625rem var(--serif);
  }

  .controls .actions {
    flex: 1 1 20rem;

    > * {
      flex: 1 1 9rem;
      font-size: 1rem;
      font-weight: 600;
    }
  }

  @media (min-width: 640px) {
    .controls {
      padding-top: 12px;
    }

    .pager {
      flex: 0 1 14rem;
    }

    .controls .actions {
      flex: 0 1 26rem;
    }
  }
}
