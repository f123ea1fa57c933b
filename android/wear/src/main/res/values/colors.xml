<resources>
    <color name="icon_background">#5429E0</color>
</resources>
