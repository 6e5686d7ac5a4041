<resources>
    <color name="background">#F3F5FA</color>
    <color name="primary">#2F54D6</color>
</resources>
