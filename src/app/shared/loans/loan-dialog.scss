:host {
  display: contents;
}

h2 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.directions .chip {
  flex: 1 1 auto;
}

.people {
  margin-top: -6px;
}

.days {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(9.5rem, 100%), 1fr));
  gap: 16px 12px;
}
