<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper">#F6EFE2</color>
    <color name="accent">#8A3324</color>
    <color name="ic_launcher_background">#8A3324</color>
    <!-- Android 7 has only light buttons. -->
    <color name="navigation_bar">#1D1813</color>
</resources>
