<resources>
    <string name="app_name">Lanecall</string>
</resources>
