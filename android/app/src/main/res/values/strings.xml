<resources>
    <string name="app_name" translatable="false">Belfry</string>
</resources>
