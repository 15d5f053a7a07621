<resources>
    <string name="app_name">Nearish</string>
</resources>
