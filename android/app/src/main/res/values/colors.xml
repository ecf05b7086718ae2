<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#8A5A00</color>
    <color name="launch_background">#0B0E17</color>
</resources>
