<resources>
    <!-- As in the light palette of src/assets/palette.js. -->
    <color name="primary">#C2411C</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="header">#C2411C</color>
    <color name="accent">#C2411C</color>
</resources>
