<resources>
    <!-- As in src/assets/palette.js. -->
    <color name="primary">#C2411C</color>
    <color name="on_primary">#FFFFFF</color>
</resources>
