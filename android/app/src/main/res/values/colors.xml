<?xml version="1.0" encoding="utf-8"?>
<!-- Mirrors src/theme/palettes.ts. -->
<resources>
    <color name="background">#F4F4FB</color>
    <color name="accent">#5B47E6</color>
</resources>
