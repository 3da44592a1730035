ion-content .sheet {
  --gap: 12px;
  padding-top: 12px;
}

app-series-standing {
  text-align: end;
}
