<resources>
    <string name="app_name">SmartCommunity</string>
</resources>
