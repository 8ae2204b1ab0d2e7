<resources>
    <!-- As in the dark palette of src/assets/palette.js. -->
    <color name="header">#5C2210</color>
    <color name="accent">#FF9A73</color>
</resources>
