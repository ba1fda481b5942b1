<!-- The values are those of src/theme/themes.ts. -->
<resources>
    <color name="page">#F3F6F9</color>
    <color name="primary">#0A5FA8</color>
    <color name="hero_start">#0C70C4</color>
    <color name="hero_end">#07457D</color>
</resources>
