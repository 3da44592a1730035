<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Book Library</string>
    <string name="title_activity_main">Book Library</string>
    <string name="package_name" translatable="false">app.personalbooklibrary</string>
    <string name="custom_url_scheme" translatable="false">app.personalbooklibrary</string>
</resources>
