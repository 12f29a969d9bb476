<resources>
    <string name="app_name" translatable="false">Ovoo</string>
</resources>
