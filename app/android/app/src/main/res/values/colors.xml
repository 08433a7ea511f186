<resources>
    <color name="bootsplash_background">#08756b</color>
    <color name="accent">#08756b</color>
</resources>
