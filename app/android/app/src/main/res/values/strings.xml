<resources>
    <string name="app_name">Sycee</string>
</resources>
