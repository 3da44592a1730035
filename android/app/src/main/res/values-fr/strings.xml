<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Ma bibliothèque</string>
    <string name="title_activity_main">Ma bibliothèque</string>
</resources>
