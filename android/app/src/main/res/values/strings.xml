<resources>
    <string name="app_name">Tendling</string>
</resources>
