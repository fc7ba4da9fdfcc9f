<resources>
    <color name="brand">#4F46E5</color>
    <color name="accent">#A5B4FC</color>
</resources>
