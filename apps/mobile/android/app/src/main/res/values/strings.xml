<resources>
    <string name="app_name">Homnay</string>
</resources>
