<resources>
    <string name="app_name">سدو</string>
</resources>
