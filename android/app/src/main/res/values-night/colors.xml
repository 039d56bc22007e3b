<resources>
    <color name="accent">#60a5fa</color>
    <color name="bootsplash_background">#111827</color>
</resources>
