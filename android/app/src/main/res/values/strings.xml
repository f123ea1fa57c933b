<resources>
    <string name="app_name">Resuscribe</string>
</resources>
