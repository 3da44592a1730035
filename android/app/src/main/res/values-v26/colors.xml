<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The window's paper shows through, and follows a switch to dark. -->
    <color name="navigation_bar">@android:color/transparent</color>
</resources>
