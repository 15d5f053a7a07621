<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors src/theme/palettes.ts. -->
<resources>
    <color name="background">#090A1B</color>
    <color name="accent">#B3A8FF</color>
</resources>
