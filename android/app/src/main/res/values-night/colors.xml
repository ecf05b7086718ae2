<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#F5B942</color>
</resources>
