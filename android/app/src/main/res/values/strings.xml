<resources>
    <string name="app_name">Danji</string>
</resources>
