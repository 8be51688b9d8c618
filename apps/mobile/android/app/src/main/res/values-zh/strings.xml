<resources>
    <string name="app_name">智慧社区</string>
</resources>
