<resources>
    <string name="app_name">Electromagnetism Lab</string>
</resources>
