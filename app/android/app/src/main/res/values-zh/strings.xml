<resources>
    <string name="app_name">元宝</string>
</resources>
