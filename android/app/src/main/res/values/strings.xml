<resources>
    <string name="app_name">Macule</string>
</resources>
