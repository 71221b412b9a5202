<resources>
    <string name="app_name">Craftslip</string>
</resources>
