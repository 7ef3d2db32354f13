<resources>
    <string name="app_name" translatable="false">Semblante</string>
</resources>
