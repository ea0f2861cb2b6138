<resources>
    <color name="ground">#16191d</color>
    <color name="accent">#ff9e7a</color>
</resources>
