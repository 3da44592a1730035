@use '../prose';

:host {
  display: contents;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-block: -9px 5px;
}
