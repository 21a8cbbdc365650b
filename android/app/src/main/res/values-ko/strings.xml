<resources>
    <string name="app_name">단지</string>
</resources>
