<resources>
    <color name="accent">#B9A5FF</color>
    <color name="window_background">#000000</color>
</resources>
