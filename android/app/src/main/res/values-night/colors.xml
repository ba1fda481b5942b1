<resources>
    <color name="page">#0A121C</color>
    <color name="primary">#7CC0FF</color>
</resources>
