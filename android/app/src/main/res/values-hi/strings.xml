<resources>
    <string name="app_name">न्यास</string>
</resources>
