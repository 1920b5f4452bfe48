<resources>
    <color name="accent">#4caf66</color>
    <color name="bootsplash_background">#0f172a</color>
</resources>
