<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <!-- Tints the text cursor and the date picker. -->
        <item name="colorAccent">@color/control</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/accent</item>
        <item name="bootSplashLogo">@drawable/logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
