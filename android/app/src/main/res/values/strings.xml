<resources>
    <string name="app_name">Uptower</string>
</resources>
