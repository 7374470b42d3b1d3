<resources>
    <color name="background">#FAF7F0</color>
    <color name="foreground">#0B3D2E</color>
    <color name="launcher_background">#0B3D2E</color>
</resources>
