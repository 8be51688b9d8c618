<resources>
    <string name="app_name">Smart Community</string>
</resources>
