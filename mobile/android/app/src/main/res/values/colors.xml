<resources>
    <color name="background">#eef2f0</color>
    <color name="primary">#0a6f4d</color>
    <color name="launcher_background">#0a6f4d</color>
</resources>
