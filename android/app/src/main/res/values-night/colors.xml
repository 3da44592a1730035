<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="paper">#1D1813</color>
    <color name="accent">#E8A183</color>
</resources>
