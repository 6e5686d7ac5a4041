<resources>
    <color name="background">#0B1020</color>
    <color name="primary">#9DBBFF</color>
</resources>
