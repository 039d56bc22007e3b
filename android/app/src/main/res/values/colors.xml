<resources>
    <color name="accent">#2563eb</color>
    <color name="bootsplash_background">#ffffff</color>
    <color name="ic_launcher_background">#2563eb</color>
</resources>
