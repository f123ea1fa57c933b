<resources>
    <color name="accent">#B39DFF</color>
    <color name="window_background">#000000</color>
</resources>
