<resources>
    <color name="ground">#f8fbfe</color>
    <color name="accent">#b93f17</color>
    <color name="icon_ground">#b93f17</color>
</resources>
