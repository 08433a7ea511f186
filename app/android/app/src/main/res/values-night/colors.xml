<resources>
    <color name="accent">#3ccfb9</color>
</resources>
