ion-content .sheet {
  --gap: 12px;
  padding-top: 6px;
}

app-series-standing {
  text-align: end;
}
