<resources>
    <string name="app_name">Sadu</string>
</resources>
