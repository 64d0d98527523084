<resources>
    <string name="app_name">Wellput</string>
</resources>
