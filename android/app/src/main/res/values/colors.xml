<resources>
    <color name="accent">#2f6f3f</color>
    <color name="bootsplash_background">#fcfbf9</color>
</resources>
