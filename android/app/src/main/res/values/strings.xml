<resources>
    <string name="app_name">MotoBoli</string>
</resources>
