<resources>
    <string name="app_name">Nyas</string>
</resources>
