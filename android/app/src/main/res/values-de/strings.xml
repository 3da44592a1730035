<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Bücherregal</string>
    <string name="title_activity_main">Bücherregal</string>
</resources>
