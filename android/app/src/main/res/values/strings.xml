<resources>
    <string name="app_name">ElectromagnetismLab</string>
</resources>
