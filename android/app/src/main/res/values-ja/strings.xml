<resources>
    <string name="app_name">電磁気ラボ</string>
</resources>
