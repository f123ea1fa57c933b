<resources>
    <color name="accent">#5429E0</color>
    <color name="icon_background">#5429E0</color>
    <color name="window_background">#F4F3F7</color>
</resources>
