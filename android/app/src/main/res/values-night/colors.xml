<resources>
    <color name="ground">#16191d</color>
    <color name="accent">#f2906b</color>
</resources>
