<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Mi biblioteca</string>
    <string name="title_activity_main">Mi biblioteca</string>
</resources>
